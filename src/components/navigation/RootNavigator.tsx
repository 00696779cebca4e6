import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useHasVisibleOverlay } from '@/design-system/overlayState';
import { COLORS } from '@/design-system/tokens';

import { BackgroundWork } from './BackgroundWork';
import { SnackbarHost } from '../feedback/SnackbarHost';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background },
};

/** Hides the screens from screen readers under a sheet or dialog, which Paper's portals do not do. */
function ScreenLayer({ children }: PropsWithChildren): ReactNode {
  return (
    <View aria-hidden={useHasVisibleOverlay()} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}

/** Sheets and dialogs open in the inner portal host, so that the snackbar stays above them. */
export function RootNavigator(): ReactNode {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Portal.Host>
        <ScreenLayer>
          <Stack screenOptions={{ headerShown: false }} />
        </ScreenLayer>
      </Portal.Host>
      <SnackbarHost />
      <BackgroundWork />
    </ThemeProvider>
  );
}
