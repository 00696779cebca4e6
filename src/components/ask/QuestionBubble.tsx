import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ChatMessage, deleteFailedQuestion } from '@/database/chatRepository';
import { PillButton } from '@/design-system/PillButton';
import { Skeleton } from '@/design-system/Skeleton';
import { Typography } from '@/design-system/Typography';
import { useLocalMutation } from '@/hooks/localData';
import { isolateText } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import { getTextAlignment } from '@/i18n/textAlignment';

function TypingIndicator(): ReactNode {
  return (
    <View className="mt-3 self-start rounded-card bg-control p-5">
      <Skeleton accessibilityLabel={formatMessage('ask.answering')}>
        <View className="flex-row gap-1.5">
          <View className="h-2 w-2 rounded-full bg-accent" />
          <View className="h-2 w-2 rounded-full bg-accent opacity-70" />
          <View className="h-2 w-2 rounded-full bg-accent opacity-40" />
        </View>
      </Skeleton>
    </View>
  );
}

type QuestionBubbleProps = {
  question: ChatMessage;
  canResend: boolean;
  onResend: (question: ChatMessage) => void;
};

function SendFailure({ question, canResend, onResend }: QuestionBubbleProps): ReactNode {
  const { mutate: deleteQuestion } = useLocalMutation(deleteFailedQuestion);
  return (
    <View className="mt-1.5 gap-1.5">
      <View accessible accessibilityRole="alert">
        <Typography variant="captionStrong" color="danger" align="end">
          {formatMessage('common.failure.offline')}
        </Typography>
        <Typography variant="caption" color="secondary" align="end">
          {formatMessage(`common.failure.${question.failureKind ?? 'network'}`)}
        </Typography>
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        <PillButton
          variant="danger"
          label={formatMessage('common.delete')}
          onPress={() => deleteQuestion(question.id)}
        />
        <PillButton
          variant="tonal"
          icon="refresh-cw"
          label={formatMessage('common.retry')}
          isDisabled={!canResend}
          onPress={() => onResend(question)}
        />
      </View>
    </View>
  );
}

export function QuestionBubble(props: QuestionBubbleProps): ReactNode {
  const { text, places, status } = props.question;
  const place = places.at(0);
  return (
    <View>
      <View accessible className="max-w-[85%] self-end rounded-card bg-selected px-4 py-3">
        {place && (
          <Typography variant="captionStrong" color="accent" numberOfLines={1}>
            {formatMessage('ask.aboutPlace', { name: isolateText(place.name) })}
          </Typography>
        )}
        <Typography align={getTextAlignment(text)}>{text}</Typography>
      </View>
      {status === 'sending' && <TypingIndicator />}
      {status === 'failed' && <SendFailure {...props} />}
    </View>
  );
}
