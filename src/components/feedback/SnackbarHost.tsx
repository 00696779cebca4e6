import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useHasVisibleOverlay } from '@/design-system/overlayState';
import { CARD_RADIUS } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';
import { formatMessage } from '@/i18n/formatMessage';
import { usePlaybackStore } from '@/store/playbackStore';
import { hideSnackbar, useSnackbarStore } from '@/store/snackbarStore';

const DURATION_MS = 6000;

/** Clears the tab bar and a page's footer. */
const BOTTOM_OFFSET = 84;
/** Also clears the story bar above those. */
const BOTTOM_OFFSET_WITH_STORY = 160;

export function SnackbarHost(): ReactNode {
  const snackbar = useSnackbarStore((state) => state.snackbar);
  const hasStoryBar = usePlaybackStore(({ track }) => track !== null);
  const hasOverlay = useHasVisibleOverlay();

  // An earlier message would cover the controls of a sheet that has just opened.
  useEffect(() => {
    if (hasOverlay) hideSnackbar();
  }, [hasOverlay]);

  // Paper announces the message through a live region, which only Android has.
  useEffect(() => {
    if (snackbar && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(snackbar.message);
    }
  }, [snackbar]);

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
            testID="snackbar"
            visible
            action={snackbar.action}
            duration={DURATION_MS}
            onDismiss={hideSnackbar}
            icon="x"
            iconAccessibilityLabel={formatMessage('common.dismiss')}
            onIconPress={hideSnackbar}
            wrapperStyle={{ bottom: hasStoryBar ? BOTTOM_OFFSET_WITH_STORY : BOTTOM_OFFSET }}
            style={{ borderRadius: CARD_RADIUS }}
          >
            <Typography>{snackbar.message}</Typography>
          </Snackbar>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
