import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listSavedPlaces } from '@/database/savedItemRepository';
import { RoundButton } from '@/design-system/RoundButton';
import type { Collection } from '@/domain/collections';
import { createCollectionText } from '@/domain/shareText';
import { useLinks } from '@/hooks/useLinks';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import { showSnackbar } from '@/store/snackbarStore';

type ShareCollectionButtonProps = { collection: Collection };

export function ShareCollectionButton({ collection }: ShareCollectionButtonProps): ReactNode {
  const { database } = useServices();
  const { shareText } = useLinks();
  const { mutate: shareCollection } = useMutation({
    async mutationFn() {
      const savedPlaces = await listSavedPlaces(database, collection.id);
      const places = savedPlaces.map(({ place }) => place);
      await shareText(createCollectionText(collection.name, places));
    },
    onError: () => showSnackbar(formatMessage('common.failure.read')),
  });
  return (
    <RoundButton
      icon="share"
      accessibilityLabel={formatMessage('plan.share.collection')}
      onPress={shareCollection}
    />
  );
}
