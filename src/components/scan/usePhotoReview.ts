import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { formatMessage } from '@/i18n/formatMessage';
import type { ScanPhoto } from '@/services/scanPhoto';
import { useDraftStore } from '@/store/draftStore';
import { useLocationStore } from '@/store/locationStore';
import { usePreferenceStore } from '@/store/preferenceStore';
import { showSnackbar } from '@/store/snackbarStore';

const MUTATION_KEY = ['loadScanPhoto'];

/** Takes or picks a photo, and resolves to null if the user cancels. */
type PhotoLoader = () => Promise<ScanPhoto | null>;

type PhotoReview = { isLoading: boolean; reviewPhoto: (loadPhoto: PhotoLoader) => void };

async function openReview(loadPhoto: PhotoLoader): Promise<void> {
  const photo = await loadPhoto();
  if (!photo) return;
  const origin = {
    cityId: usePreferenceStore.getState().city?.id,
    position: useLocationStore.getState().position ?? undefined,
  };
  useDraftStore.setState({ scanDraft: { id: randomUUID(), photo, origin } });
  router.navigate('/scan-review');
}

/** Loads one photo at a time and opens it on the review screen. */
export function usePhotoReview(): PhotoReview {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: openReview,
    onError: () => showSnackbar(formatMessage('scan.camera.photoFailed')),
  });
  return {
    isLoading: isPending,
    reviewPhoto(loadPhoto) {
      // A second tap can arrive before `isPending` has rendered.
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutate(loadPhoto);
    },
  };
}
