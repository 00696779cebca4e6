import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { ChatMessage } from '@/database/chatRepository';
import { SCREEN_MARGIN } from '@/design-system/tokens';

import { AnswerBubble } from './AnswerBubble';
import { QuestionBubble } from './QuestionBubble';
import { useAnswerAnnouncement } from './useAnswerAnnouncement';

type MessageListProps = {
  /** Newest first, and not empty. */
  messages: ChatMessage[];
  canResend: boolean;
  onResend: (question: ChatMessage) => void;
  onOldestReached: () => void;
};

/** The list is inverted, which keeps the newest message in view when the keyboard resizes it. */
export function MessageList({
  messages,
  canResend,
  onResend,
  onOldestReached,
}: MessageListProps): ReactNode {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const [latestMessage] = messages;
  useAnswerAnnouncement(latestMessage);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [latestMessage.id]);
  return (
    <FlatList
      ref={listRef}
      testID="message-list"
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) =>
        item.role === 'user' ? (
          <QuestionBubble question={item} canResend={canResend} onResend={onResend} />
        ) : (
          <AnswerBubble answer={item} />
        )
      }
      onEndReached={onOldestReached}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, `flex-end` puts a short chat at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
});
