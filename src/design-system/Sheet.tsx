import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatMessage } from '@/i18n/formatMessage';

import { useOverlayVisibility } from './overlayState';
import { RoundButton } from './RoundButton';
import { Typography } from './Typography';

type SheetProps = PropsWithChildren<{ title: string; isOpen: boolean; onClose: () => void }>;

/** A bottom sheet that scrolls, stays above the keyboard, and closes on a downward fling. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isVisible = useOverlayVisibility(isOpen);
  const closeLabel = formatMessage('common.close');
  const flingDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
        <View pointerEvents="box-none" style={styles.fill}>
          <Modal
            visible={isVisible}
            onDismiss={onClose}
            overlayAccessibilityLabel={closeLabel}
            style={styles.modal}
            contentContainerStyle={styles.content}
          >
            <View className="shrink rounded-t-[28px] bg-card">
              <GestureDetector gesture={flingDown}>
                <View collapsable={false} className="px-margin pt-2.5">
                  <View className="h-1 w-10 self-center rounded-full bg-outline" />
                  <View className="flex-row items-center gap-3 py-2">
                    <Typography accessibilityRole="header" variant="section" className="flex-1">
                      {title}
                    </Typography>
                    <RoundButton icon="x" accessibilityLabel={closeLabel} onPress={onClose} />
                  </View>
                </View>
              </GestureDetector>
              <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                <View className="px-margin" style={{ paddingBottom: insets.bottom + 20 }}>
                  {children}
                </View>
              </ScrollView>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On iOS, Paper nests the content in a view of its own height, so a percentage `maxHeight` clips it.
  modal: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: 32 },
  content: { flexShrink: 1, justifyContent: 'flex-end' },
});
