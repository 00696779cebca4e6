import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { clearRecentSearches } from '@/database/searchHistoryRepository';
import { FlatRow } from '@/design-system/FlatRow';
import { PillButton } from '@/design-system/PillButton';
import { Section } from '@/design-system/Section';
import { Typography } from '@/design-system/Typography';
import { useLocalMutation } from '@/hooks/localData';
import { useRecentSearches } from '@/hooks/useRecentSearches';
import { useSearchActions } from '@/hooks/useSearchActions';
import { formatMessage } from '@/i18n/formatMessage';

export function RecentSearchSection(): ReactNode {
  const recentSearches = useRecentSearches();
  const { submitSearch } = useSearchActions();
  const { mutate: clearSearches } = useLocalMutation(clearRecentSearches);

  function repeatSearch(text: string): void {
    void submitSearch(text);
    router.navigate('/');
  }

  return (
    <Section
      title={formatMessage('saved.searches.title')}
      actions={
        recentSearches.length > 0 && (
          <PillButton
            variant="text"
            label={formatMessage('common.clear')}
            accessibilityLabel={formatMessage('saved.searches.clear')}
            onPress={clearSearches}
          />
        )
      }
    >
      {recentSearches.length === 0 && (
        <Typography color="secondary">{formatMessage('saved.searches.empty')}</Typography>
      )}
      {recentSearches.map((text) => (
        <FlatRow key={text} icon="clock" label={text} onPress={() => repeatSearch(text)} />
      ))}
    </Section>
  );
}
