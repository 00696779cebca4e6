import { Image } from 'expo-image';
import { Redirect, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { sendScan } from '@/api/sendScan';
import { startScan } from '@/database/scanRepository';
import { PillButton } from '@/design-system/PillButton';
import { formatMessage } from '@/i18n/formatMessage';
import { useDraftStore } from '@/store/draftStore';

import { ConsentSheet } from '../consent/ConsentSheet';
import { QuotaCaption } from '../consent/QuotaCaption';
import { useAiRequest } from '../consent/useAiRequest';
import { StackPage } from '../navigation/StackPage';
import { useLeaveScreen } from '../navigation/useLeaveScreen';

/** Shows the photo before it is stored or sent. */
export function ScanReviewScreen(): ReactNode {
  const leaveScreen = useLeaveScreen();
  // A copy, so that the photo stays visible during the transition after the store has dropped it.
  const [draft] = useState(useDraftStore.getState().scanDraft);
  const { submitRequest, consentSheetProps } = useAiRequest({
    feature: 'scans',
    startRequest: startScan,
    sendRequest: (services, { id }) => sendScan(services, id),
    onStarted({ id }) {
      useDraftStore.setState({ scanDraft: null });
      router.replace(`/scan-result/${id}`);
    },
  });
  if (!draft) return <Redirect href="/scan" />;
  return (
    <StackPage
      title={formatMessage('scan.review.title')}
      footer={
        <View className="flex-row flex-wrap gap-2.5">
          <PillButton
            isGrowing
            variant="outlined"
            label={formatMessage('scan.review.discard')}
            onPress={leaveScreen}
          />
          <PillButton
            isGrowing
            label={formatMessage('scan.review.submit')}
            onPress={() => submitRequest(draft)}
          />
        </View>
      }
    >
      <View className="mx-margin flex-1 overflow-hidden rounded-card bg-card">
        <Image
          accessible
          accessibilityLabel={formatMessage('scan.result.photo')}
          source={draft.photo.uri}
          contentFit="contain"
          cachePolicy="none"
          style={{ flex: 1 }}
        />
      </View>
      <View className="items-center px-margin pb-1 pt-3">
        <QuotaCaption feature="scans" />
      </View>
      <ConsentSheet {...consentSheetProps} />
    </StackPage>
  );
}
