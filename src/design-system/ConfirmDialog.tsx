import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { formatMessage } from '@/i18n/formatMessage';

import { useOverlayVisibility } from './overlayState';
import { PillButton } from './PillButton';
import { Typography } from './Typography';

/** Applied to the window's height: on iOS, Paper resolves a percentage against the dialog's own. */
const MAX_HEIGHT_FRACTION = 0.8;

type ConfirmDialogProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const isVisible = useOverlayVisibility(isOpen);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <Portal>
      <Dialog visible={isVisible} onDismiss={onCancel} style={{ maxHeight }}>
        <View className="shrink gap-3 px-6 pb-4">
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3">
            <Typography accessibilityRole="header" variant="section">
              {title}
            </Typography>
            <Typography color="secondary">{message}</Typography>
          </ScrollView>
          <View className="flex-row flex-wrap justify-end gap-2">
            <PillButton variant="text" label={formatMessage('common.cancel')} onPress={onCancel} />
            <PillButton variant="danger" label={confirmLabel} onPress={onConfirm} />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}
