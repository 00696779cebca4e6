import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/design-system/RoundButton';
import { useSearchActions } from '@/hooks/useSearchActions';
import { formatMessage } from '@/i18n/formatMessage';
import { usePreferenceStore } from '@/store/preferenceStore';
import { useSearchStore } from '@/store/searchStore';

import { ResultList } from './ResultList';
import { SearchField } from './SearchField';
import { SuggestionPanel } from './SuggestionPanel';
import { useSearchArea } from './useSearchArea';
import { CategoryChips } from '../filters/CategoryChips';
import { TabPage } from '../navigation/TabPage';
import { FloatingStoryBar } from '../story/FloatingStoryBar';

export function DiscoverScreen(): ReactNode {
  const city = usePreferenceStore((preferences) => preferences.city);
  const isEditing = useSearchStore((search) => search.isEditing);
  const isNearMe = useSearchArea() === 'nearMe';
  const { showNearMe } = useSearchActions();
  const nearMeLabel = formatMessage('common.nearMe');
  return (
    <TabPage
      title={city?.name ?? (isNearMe ? nearMeLabel : formatMessage('common.appName'))}
      actions={
        <>
          <RoundButton
            icon="navigation"
            variant={isNearMe ? 'accent' : 'control'}
            accessibilityLabel={nearMeLabel}
            onPress={showNearMe}
          />
          {city && (
            <RoundButton
              icon="book-open"
              accessibilityLabel={formatMessage('discover.aboutCity', { city: city.name })}
              onPress={() => router.navigate(`/city/${city.id}`)}
            />
          )}
          <RoundButton
            icon="settings"
            accessibilityLabel={formatMessage('discover.settings')}
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
    >
      <SearchField />
      <View className="flex-1">
        <View aria-hidden={isEditing} collapsable={false} className="flex-1 gap-2">
          <CategoryChips />
          <ResultList />
          <FloatingStoryBar />
        </View>
        {isEditing && <SuggestionPanel />}
      </View>
    </TabPage>
  );
}
