import { createResettableStore } from './resettableStore';

type SnackbarAction = { label: string; onPress: () => void };

type SnackbarState = { snackbar: { id: number; message: string; action?: SnackbarAction } | null };

export const useSnackbarStore = createResettableStore<SnackbarState>({ snackbar: null });

export function showSnackbar(message: string, action?: SnackbarAction): void {
  useSnackbarStore.setState(({ snackbar }) => ({
    snackbar: { id: (snackbar?.id ?? 0) + 1, message, action },
  }));
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ snackbar: null });
}
