import type { ReactNode } from 'react';

import { FlatRow } from '@/design-system/FlatRow';
import { Section } from '@/design-system/Section';
import { formatMessage } from '@/i18n/formatMessage';

type TipSectionProps = { tips: string[] };

export function TipSection({ tips }: TipSectionProps): ReactNode {
  if (tips.length === 0) return null;
  return (
    <Section title={formatMessage('place.tips')}>
      {tips.map((tip) => (
        <FlatRow key={tip} icon="star" label={tip} />
      ))}
    </Section>
  );
}
