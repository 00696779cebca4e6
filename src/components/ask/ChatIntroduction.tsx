import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { StatusMessage } from '@/design-system/StatusMessage';
import { isolateText } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';

type ChatIntroductionProps = { cityName: string; isAboutPlace: boolean };

/** The state of a chat with no messages. */
export function ChatIntroduction({ cityName, isAboutPlace }: ChatIntroductionProps): ReactNode {
  const subject = isAboutPlace ? 'place' : 'city';
  return (
    <ScrollView contentContainerClassName="grow justify-center" keyboardDismissMode="on-drag">
      <StatusMessage
        icon="message-circle"
        title={formatMessage(`ask.introduction.${subject}Title`)}
        description={formatMessage(`ask.introduction.${subject}Description`, {
          city: isolateText(cityName),
        })}
      />
    </ScrollView>
  );
}
