import { type ReactNode, useRef } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type GalleryRefType, Gallery as ZoomGallery } from 'react-native-zoom-toolkit';

import { RoundButton } from '@/design-system/RoundButton';
import { COLORS } from '@/design-system/tokens';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import type { Gallery } from '@contract/common';

import { FullSizePhoto } from './FullSizePhoto';
import { PhotoCounter } from './PhotoCounter';
import { SourceRow } from '../sources/SourceRow';

type FullScreenGalleryProps = {
  gallery: Gallery;
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
};

export function FullScreenGallery({
  gallery,
  index,
  onIndexChange,
  onClose,
}: FullScreenGalleryProps): ReactNode {
  const { deviceLocale } = useServices();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const { author, licence, sourceUrl } = gallery.photoCredits[index];
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.background }}>
        <ZoomGallery
          ref={galleryRef}
          data={gallery.photos}
          renderItem={(url, photoIndex) => (
            <FullSizePhoto url={url} cardUrl={gallery.cardPhotos[photoIndex]} />
          )}
          initialIndex={index}
          onIndexChange={onIndexChange}
          onSwipe={(direction) => direction === 'down' && onClose()}
          rtl={deviceLocale.isRightToLeft()}
          tapOnEdgeToItem={false}
          windowSize={3}
        />
        <View
          pointerEvents="box-none"
          className="absolute inset-x-margin flex-row items-center justify-between py-3"
          style={{ top: insets.top }}
        >
          <RoundButton
            icon="x"
            accessibilityLabel={formatMessage('common.close')}
            onPress={onClose}
          />
          <PhotoCounter
            index={index}
            photoCount={gallery.photos.length}
            onIndexChange={(newIndex) => galleryRef.current?.setIndex(newIndex)}
          />
        </View>
        <View
          className="absolute inset-x-0 bottom-0 bg-overlay px-margin"
          style={{ paddingBottom: insets.bottom + 8 }}
        >
          <SourceRow icon="camera" name={author} description={licence} url={sourceUrl} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
