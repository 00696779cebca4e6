import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import type { SearchCategory } from '@contract/search';

import { Photo } from '../photo/Photo';

/** A shorter drag is a tap, or the start of a vertical scroll. */
const DRAG_THRESHOLD = 12;

/** A released drag counts as if it went on at its speed for this long. */
const MOMENTUM_SECONDS = 0.3;

type PageProps = PropsWithChildren<{
  index: number;
  scrollIndex: SharedValue<number>;
  directionSign: number;
}>;

function Page({ index, scrollIndex, directionSign, children }: PageProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${directionSign * (index - scrollIndex.get()) * 100}%` }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>;
}

type PhotoPagerProps = {
  urls: string[];
  category: SearchCategory;
  index: number;
  onIndexChange: (index: number) => void;
  onPress: () => void;
};

/** Moves its pages by transforms, because scroll offsets are unreliable under right-to-left layout. */
export function PhotoPager({
  urls,
  category,
  index,
  onIndexChange,
  onPress,
}: PhotoPagerProps): ReactNode {
  const directionSign = useServices().deviceLocale.isRightToLeft() ? -1 : 1;
  const signedWidth = directionSign * useWindowDimensions().width;
  const scrollIndex = useSharedValue(index);
  useEffect(() => scrollIndex.set(withTiming(index)), [index, scrollIndex]);

  const previousIndex = Math.max(0, index - 1);
  const nextIndex = Math.min(urls.length - 1, index + 1);
  const drag = Gesture.Pan()
    .withTestId('photo-drag')
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationX }) => {
      scrollIndex.set(clamp(index - translationX / signedWidth, previousIndex, nextIndex));
    })
    .onEnd(({ translationX, velocityX }) => {
      const pageDelta = (translationX + velocityX * MOMENTUM_SECONDS) / signedWidth;
      const targetIndex = clamp(Math.round(index - pageDelta), previousIndex, nextIndex);
      scrollIndex.set(withTiming(targetIndex));
      scheduleOnRN(onIndexChange, targetIndex);
    });
  const tap = Gesture.Tap()
    .withTestId('photo-tap')
    .maxDistance(DRAG_THRESHOLD)
    .onStart(() => scheduleOnRN(onPress));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        accessibilityRole="button"
        accessibilityLabel={formatMessage('gallery.open')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onPress}
        collapsable={false}
        className="flex-1 overflow-hidden"
      >
        {urls.map(
          (url, pageIndex) =>
            Math.abs(pageIndex - index) <= 1 && (
              <Page
                key={pageIndex}
                index={pageIndex}
                scrollIndex={scrollIndex}
                directionSign={directionSign}
              >
                <Photo url={url} category={category} />
              </Page>
            ),
        )}
      </View>
    </GestureDetector>
  );
}
