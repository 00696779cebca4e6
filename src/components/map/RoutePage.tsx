import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOUCH_TARGET_SIZE } from '@/design-system/tokens';

import { RouteMap } from './RouteMap';

const MIN_REGULAR_HEIGHT = 760;

/** Returns whether the screen is short, or the text large, so that few rows fit. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}

type RoutePageProps = PropsWithChildren<{
  map: ComponentProps<typeof RouteMap>;
  /** Floats over the top of the map. */
  topBar: ReactNode;
  footer: ReactNode;
}>;

/** The frame of a screen with a route map above a panel. */
export function RoutePage({ map, topBar, footer, children }: RoutePageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  return (
    <View className="flex-1 bg-background">
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 z-10 flex-row items-center justify-between gap-3 px-margin py-3"
        style={{ top: insets.top }}
      >
        {topBar}
      </View>
      <RouteMap {...map} coveredTopHeight={insets.top + TOUCH_TARGET_SIZE} />
      <View
        className="-mx-px rounded-t-3xl border border-b-0 border-line bg-card"
        style={{ height: isCompact ? '62%' : '56%', paddingBottom: insets.bottom }}
      >
        {children}
        <View className="flex-row gap-2.5 px-margin py-3">{footer}</View>
      </View>
    </View>
  );
}
