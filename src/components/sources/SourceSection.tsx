import type { ReactNode } from 'react';

import { Section } from '@/design-system/Section';
import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import type { Source } from '@contract/common';

import { SourceRow } from './SourceRow';

type SourceSectionProps = { sources: Source[] };

export function SourceSection({ sources }: SourceSectionProps): ReactNode {
  if (sources.length === 0) return null;
  return (
    <Section title={formatMessage('common.sources')}>
      {sources.map(({ name, url, licence, isModelWritten }) => (
        <SourceRow
          key={`${name} ${url}`}
          name={name}
          url={url}
          description={joinDetails([
            licence,
            isModelWritten && formatMessage('common.writtenByAi'),
          ])}
        />
      ))}
    </Section>
  );
}
