import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/design-system/RoundButton';
import { Tappable } from '@/design-system/Tappable';
import { COLORS } from '@/design-system/tokens';
import { formatMessage } from '@/i18n/formatMessage';
import type { ViewfinderHandle } from '@/services/camera';
import { useServices } from '@/services/servicesContext';

import { FramingGuide } from './FramingGuide';
import { HistoryButton } from './HistoryButton';
import { usePhotoReview } from './usePhotoReview';
import { QuotaCaption } from '../consent/QuotaCaption';
import { RAISED_TAB_OVERLAP } from '../navigation/TabBar';
import { StoryBar } from '../story/StoryBar';

type ShutterButtonProps = { isDisabled: boolean; isLoading: boolean; onPress: () => void };

function ShutterButton({ isDisabled, isLoading, onPress }: ShutterButtonProps): ReactNode {
  return (
    <Tappable
      accessibilityLabel={formatMessage('scan.camera.takePhoto')}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className="h-20 w-20 rounded-full border-4 border-primary bg-backdrop p-1"
      onPress={onPress}
    >
      <View
        className={`flex-1 items-center justify-center rounded-full ${isDisabled ? 'bg-outline' : 'bg-primary'}`}
      >
        {isLoading && <ActivityIndicator color={COLORS.background} />}
      </View>
    </Tappable>
  );
}

type CameraPageProps = { onCameraError: () => void };

/** The full-screen viewfinder with its controls. */
export function CameraPage({ onCameraError }: CameraPageProps): ReactNode {
  const { camera, photoLibrary } = useServices();
  const insets = useSafeAreaInsets();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { isLoading, reviewPhoto } = usePhotoReview();

  function takePhoto(): void {
    if (viewfinderRef.current) reviewPhoto(viewfinderRef.current.takePhoto);
  }

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: RAISED_TAB_OVERLAP }}
    >
      <camera.Viewfinder
        ref={viewfinderRef}
        isTorchOn={isTorchOn}
        onReady={() => setIsReady(true)}
        onError={onCameraError}
      />
      <View className="absolute inset-x-0 top-0 bg-backdrop" style={{ height: insets.top }} />
      <View className="flex-row items-center justify-between gap-3 px-margin py-3">
        <View className="shrink rounded-3xl bg-overlay px-4 py-3">
          <QuotaCaption feature="scans" />
        </View>
        <HistoryButton isOverPhoto />
      </View>
      <FramingGuide />
      <View className="flex-row items-center justify-evenly py-4">
        <RoundButton
          variant="overlay"
          icon="image"
          accessibilityLabel={formatMessage('scan.camera.pickPhoto')}
          onPress={() => reviewPhoto(photoLibrary.pickPhoto)}
        />
        <ShutterButton isDisabled={!isReady} isLoading={isLoading} onPress={takePhoto} />
        <RoundButton
          variant={isTorchOn ? 'accent' : 'overlay'}
          icon={isTorchOn ? 'zap' : 'zap-off'}
          accessibilityLabel={formatMessage(
            isTorchOn ? 'scan.camera.torchOff' : 'scan.camera.torchOn',
          )}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <StoryBar />
    </View>
  );
}
