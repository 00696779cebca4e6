import type { ReactNode } from 'react';

import { FlatRow } from '@/design-system/FlatRow';
import { Icon, type IconName } from '@/design-system/Icon';
import { useLinks } from '@/hooks/useLinks';

type SourceRowProps = { name: string; description: string; url: string | null; icon?: IconName };

export function SourceRow({ name, description, url, icon }: SourceRowProps): ReactNode {
  const { openUrl } = useLinks();
  if (!url) return <FlatRow icon={icon} label={name} description={description} />;
  return (
    <FlatRow
      icon={icon}
      label={name}
      description={description}
      accessibilityRole="link"
      trailing={<Icon name="external-link" size={16} />}
      onPress={() => openUrl(url)}
    />
  );
}
