import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/design-system/Typography';
import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import type { Story } from '@contract/stories';

import { ReportButton } from '../report/ReportButton';

type StoryCreditProps = { story: Story };

export function StoryCredit({ story }: StoryCreditProps): ReactNode {
  const sourceNames = story.sources.map(({ name, licence }) =>
    licence ? `${name} (${licence})` : name,
  );
  return (
    <View className="mt-1 flex-row items-center gap-2">
      <Typography variant="caption" color="secondary" className="flex-1">
        {formatMessage('story.credit', { sources: joinDetails([...new Set(sourceNames)]) })}
      </Typography>
      <ReportButton kind="story" text={story.paragraphs.join('\n\n')} placeId={story.placeId} />
    </View>
  );
}
