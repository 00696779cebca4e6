import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { hideSnackbar } from '@/store/snackbarStore';

import { TabBar } from './TabBar';

/** A change of tab hides the snackbar, which would cover the shutter or the question field. */
export function TabNavigator(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenListeners={{ tabPress: hideSnackbar }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
