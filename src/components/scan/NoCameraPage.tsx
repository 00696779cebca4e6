import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { PillButton } from '@/design-system/PillButton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';

import { HistoryButton } from './HistoryButton';
import { usePhotoReview } from './usePhotoReview';
import { QuotaCaption } from '../consent/QuotaCaption';
import { TabPage } from '../navigation/TabPage';
import { FLOATING_STORY_BAR_CLEARANCE, FloatingStoryBar } from '../story/FloatingStoryBar';

type NoCameraPageProps = PropsWithChildren<{ reason: 'undetermined' | 'denied' | 'unavailable' }>;

/** Explains why there is no viewfinder and offers the library. `children` are the buttons that fix it. */
export function NoCameraPage({ reason, children }: NoCameraPageProps): ReactNode {
  const { photoLibrary } = useServices();
  const { isLoading, reviewPhoto } = usePhotoReview();
  return (
    <TabPage title={formatMessage('common.tabs.scan')} actions={<HistoryButton />}>
      <View className="-mt-3 px-margin pb-2">
        <QuotaCaption feature="scans" />
      </View>
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          paddingBottom: FLOATING_STORY_BAR_CLEARANCE,
        }}
      >
        <StatusMessage
          icon={reason === 'undetermined' ? 'camera' : 'camera-off'}
          title={formatMessage(`scan.cameraStates.${reason}.title`)}
          description={formatMessage(`scan.cameraStates.${reason}.description`)}
        >
          {children}
          <PillButton
            variant="outlined"
            icon="image"
            label={formatMessage('scan.camera.pickPhoto')}
            isLoading={isLoading}
            onPress={() => reviewPhoto(photoLibrary.pickPhoto)}
          />
        </StatusMessage>
      </ScrollView>
      <FloatingStoryBar />
    </TabPage>
  );
}
