import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/design-system/Icon';
import { Tappable } from '@/design-system/Tappable';
import { COLORS } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';
import { formatMessage } from '@/i18n/formatMessage';

/** How far the centre button rises over the screen above the bar. */
export const RAISED_TAB_OVERLAP = 24;

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.discover', icon: 'compass' },
  { routeName: 'map', labelKey: 'common.tabs.map', icon: 'map' },
  { routeName: 'ask', labelKey: 'common.tabs.ask', icon: 'message-circle' },
  { routeName: 'scan', labelKey: 'common.tabs.scan', icon: 'camera' },
  { routeName: 'saved', labelKey: 'common.tabs.saved', icon: 'bookmark' },
] as const;

type TabButtonProps = { tab: (typeof TABS)[number]; isSelected: boolean; onPress: () => void };

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactNode {
  const label = formatMessage(tab.labelKey);
  const color = isSelected ? 'accent' : 'secondary';
  return (
    <Tappable
      accessibilityRole="tab"
      accessibilityLabel={label}
      aria-selected={isSelected}
      className="flex-1 items-center pb-2"
      onPress={onPress}
    >
      {tab.routeName === 'ask' ? (
        <View className="h-[62px] w-[62px] items-center justify-center rounded-full border-[5px] border-background bg-accent">
          <Icon name={tab.icon} size={24} color={COLORS.onAccent} />
        </View>
      ) : (
        <View className="h-[38px] justify-end pb-1">
          <Icon name={tab.icon} size={22} color={COLORS[color]} />
        </View>
      )}
      <Typography variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Typography>
    </Tappable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  function selectTab(routeName: string): void {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      accessibilityRole="tablist"
      pointerEvents="box-none"
      className="flex-row items-end"
      style={{ marginTop: -RAISED_TAB_OVERLAP, paddingBottom: insets.bottom }}
    >
      <View
        className="absolute -inset-x-px bottom-0 rounded-t-3xl border border-b-0 border-line bg-card"
        style={{ top: RAISED_TAB_OVERLAP }}
      />
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={state.routes[state.index].name === tab.routeName}
          onPress={() => selectTab(tab.routeName)}
        />
      ))}
    </View>
  );
}
