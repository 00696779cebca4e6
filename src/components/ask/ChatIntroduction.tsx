import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { StatusMessage } from '@/design-system/StatusMessage';
import { isolateText } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';

type ChatIntroductionProps = { cityName: string; placeName?: string };

/** The state of a chat with no messages. */
export function ChatIntroduction({ cityName, placeName }: ChatIntroductionProps): ReactNode {
  const subject = placeName ? 'place' : 'city';
  const values = { name: isolateText(placeName ?? cityName) };
  return (
    <ScrollView contentContainerClassName="grow justify-center" keyboardDismissMode="on-drag">
      <StatusMessage
        icon="message-circle"
        title={formatMessage(`ask.introduction.${subject}Title`, values)}
        description={formatMessage(`ask.introduction.${subject}Description`, values)}
      />
    </ScrollView>
  );
}
