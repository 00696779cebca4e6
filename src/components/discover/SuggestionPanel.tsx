import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { FlatRow } from '@/design-system/FlatRow';
import { Section } from '@/design-system/Section';
import { Typography } from '@/design-system/Typography';
import { useRecentSearches } from '@/hooks/useRecentSearches';
import { useSearchActions } from '@/hooks/useSearchActions';
import { formatMessage } from '@/i18n/formatMessage';
import { useSearchStore } from '@/store/searchStore';

import { Suggestions } from './Suggestions';

const OFFERED_SEARCH_COUNT = 10;

function SearchShortcuts(): ReactNode {
  const recentSearches = useRecentSearches().slice(0, OFFERED_SEARCH_COUNT);
  const { showNearMe, submitSearch } = useSearchActions();
  return (
    <>
      <FlatRow
        icon="navigation"
        labelColor="accent"
        label={formatMessage('common.nearMe')}
        onPress={showNearMe}
      />
      {recentSearches.length === 0 ? (
        <Typography color="secondary" className="mt-3">
          {formatMessage('discover.suggestions.hint')}
        </Typography>
      ) : (
        <Section title={formatMessage('discover.suggestions.recent')}>
          {recentSearches.map((text) => (
            <FlatRow key={text} icon="clock" label={text} onPress={() => submitSearch(text)} />
          ))}
        </Section>
      )}
    </>
  );
}

/** Covers the results while the user types. */
export function SuggestionPanel(): ReactNode {
  const text = useSearchStore(({ typedText }) => typedText.trim());
  return (
    <View className="absolute inset-0 bg-background">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="px-margin pb-80"
      >
        {text ? <Suggestions text={text} /> : <SearchShortcuts />}
      </ScrollView>
    </View>
  );
}
