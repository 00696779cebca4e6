import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { ConfirmDialog } from '@/design-system/ConfirmDialog';
import { FlatRow } from '@/design-system/FlatRow';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import { showSnackbar } from '@/store/snackbarStore';

import { clearAllData } from './clearAllData';

export function ClearDataRow(): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: clearData, isPending } = useMutation({
    mutationFn: () => clearAllData(services, queryClient),
    onError: () => showSnackbar(formatMessage('settings.clearData.failed')),
    onSuccess() {
      // A reset mounts new tabs, which drops state such as an unsent question. The state must
      // be complete: the old tabs revert a partial one as they unmount.
      navigation.reset({
        ...navigation.getState(),
        index: 0,
        routes: [{ key: randomUUID(), name: '(tabs)' }],
      });
      showSnackbar(formatMessage('settings.clearData.done'));
    },
  });

  function confirmClearing(): void {
    setIsConfirming(false);
    if (!isPending) clearData();
  }

  return (
    <>
      <FlatRow
        icon="trash-2"
        label={formatMessage('settings.clearData.title')}
        labelColor="danger"
        trailing={isPending ? <ActivityIndicator size={18} /> : null}
        accessibilityState={{ busy: isPending }}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={formatMessage('settings.clearData.confirmTitle')}
        message={formatMessage('settings.clearData.confirmMessage')}
        confirmLabel={formatMessage('settings.clearData.confirm')}
        onConfirm={confirmClearing}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
