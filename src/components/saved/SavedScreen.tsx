import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { formatMessage } from '@/i18n/formatMessage';

import { CollectionSection } from './CollectionSection';
import { NewCollectionButton } from './NewCollectionButton';
import { RecentSearchSection } from './RecentSearchSection';
import { DownloadsSection } from '../download/DownloadsSection';
import { TabPage } from '../navigation/TabPage';
import { PlannedWalksSection } from '../plan/PlannedWalksSection';
import { ScanHistorySection } from '../scan/ScanHistorySection';
import { FLOATING_STORY_BAR_CLEARANCE, FloatingStoryBar } from '../story/FloatingStoryBar';
import { ActiveWalkCard } from '../walk/ActiveWalkCard';

export function SavedScreen(): ReactNode {
  return (
    <TabPage title={formatMessage('common.tabs.saved')} actions={<NewCollectionButton />}>
      <ScrollView>
        <View className="px-margin" style={{ paddingBottom: FLOATING_STORY_BAR_CLEARANCE }}>
          <ActiveWalkCard />
          <CollectionSection />
          <PlannedWalksSection />
          <DownloadsSection />
          <ScanHistorySection />
          <RecentSearchSection />
        </View>
      </ScrollView>
      <FloatingStoryBar />
    </TabPage>
  );
}
