import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

type SkeletonProps = PropsWithChildren<{ accessibilityLabel: string }>;

/** Pulses the `SkeletonBlock`s inside it while their content loads. */
export function Skeleton({ accessibilityLabel, children }: SkeletonProps): ReactNode {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      style={animatedStyle}
    >
      <View className="gap-3.5">{children}</View>
    </Animated.View>
  );
}

type SkeletonBlockProps = { className: string };

export function SkeletonBlock({ className }: SkeletonBlockProps): ReactNode {
  return <View className={`rounded-card bg-control ${className}`} />;
}
