import type { ReactNode } from 'react';

import { FlatRow } from '@/design-system/FlatRow';
import { Icon } from '@/design-system/Icon';
import { Section } from '@/design-system/Section';
import { useLinks } from '@/hooks/useLinks';
import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import type { Source } from '@contract/common';

type SourceSectionProps = { sources: Source[] };

export function SourceSection({ sources }: SourceSectionProps): ReactNode {
  const { openUrl } = useLinks();
  if (sources.length === 0) return null;
  return (
    <Section title={formatMessage('common.sources')}>
      {sources.map(({ name, url, licence, isModelWritten }) => (
        <FlatRow
          key={`${name} ${url}`}
          label={name}
          description={joinDetails([
            licence,
            isModelWritten && formatMessage('common.writtenByAi'),
          ])}
          trailing={url ? <Icon name="external-link" size={16} /> : null}
          onPress={url ? () => openUrl(url) : undefined}
        />
      ))}
    </Section>
  );
}
