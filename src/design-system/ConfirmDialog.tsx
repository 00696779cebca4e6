import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { formatMessage } from '@/i18n/formatMessage';

import { PillButton } from './PillButton';
import { Typography } from './Typography';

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
  return (
    <Portal>
      <Dialog visible={isOpen} onDismiss={onCancel} style={{ maxHeight: '90%' }}>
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
