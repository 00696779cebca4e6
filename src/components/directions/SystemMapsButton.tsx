import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { PillButton } from '@/design-system/PillButton';
import { createSystemDirectionsUrl } from '@/domain/routes';
import { useLinks } from '@/hooks/useLinks';
import { formatMessage } from '@/i18n/formatMessage';
import type { Position } from '@contract/common';

type SystemMapsButtonProps = { destination: Position };

export function SystemMapsButton({ destination }: SystemMapsButtonProps): ReactNode {
  const { openUrl } = useLinks();
  return (
    <PillButton
      isGrowing
      variant="outlined"
      icon="external-link"
      label={formatMessage('directions.openSystemMaps')}
      onPress={() => openUrl(createSystemDirectionsUrl(destination, Platform.OS))}
    />
  );
}
