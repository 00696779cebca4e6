import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { CARD_RADIUS } from '@/design-system/tokens';
import { hideSnackbar, useSnackbarStore } from '@/store/snackbarStore';

const DURATION_MS = 6000;

/** Clears the tab bar and a page's footer. */
const BOTTOM_OFFSET = 84;

export function SnackbarHost(): ReactNode {
  const snackbar = useSnackbarStore((state) => state.snackbar);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <View pointerEvents="box-none" className="flex-1">
        {snackbar && (
          <Snackbar
            key={snackbar.id}
            visible
            action={snackbar.action}
            duration={DURATION_MS}
            onDismiss={hideSnackbar}
            wrapperStyle={{ bottom: BOTTOM_OFFSET }}
            style={{ borderRadius: CARD_RADIUS }}
          >
            {snackbar.message}
          </Snackbar>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
