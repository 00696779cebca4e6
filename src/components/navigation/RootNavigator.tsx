import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { COLORS } from '@/design-system/tokens';

import { BackgroundWork } from './BackgroundWork';
import { SnackbarHost } from '../feedback/SnackbarHost';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background },
};

/** Sheets and dialogs open in the inner portal host, so that the snackbar stays above them. */
export function RootNavigator(): ReactNode {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Portal.Host>
        <Stack screenOptions={{ headerShown: false }} />
      </Portal.Host>
      <SnackbarHost />
      <BackgroundWork />
    </ThemeProvider>
  );
}
