import { type ReactNode, useRef } from 'react';
import { FlatList, type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import type { ChatMessage } from '@/database/chatRepository';
import { SCREEN_MARGIN } from '@/design-system/tokens';

import { AnswerBubble } from './AnswerBubble';
import { QuestionBubble } from './QuestionBubble';
import { useAnswerAnnouncement } from './useAnswerAnnouncement';

const MESSAGE_GAP = 12;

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
  const listHeightRef = useRef(Infinity);
  useAnswerAnnouncement(messages[0]);

  /** Shows the newest message whole or, if it is taller than the list, from its first line. */
  function scrollToNewestMessage({ nativeEvent }: LayoutChangeEvent): void {
    const overflowHeight = nativeEvent.layout.height + MESSAGE_GAP - listHeightRef.current;
    listRef.current?.scrollToOffset({ offset: Math.max(0, overflowHeight) });
  }

  return (
    <FlatList
      ref={listRef}
      testID="message-list"
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View onLayout={index === 0 ? scrollToNewestMessage : undefined}>
          {item.role === 'user' ? (
            <QuestionBubble question={item} canResend={canResend} onResend={onResend} />
          ) : (
            <AnswerBubble answer={item} />
          )}
        </View>
      )}
      onLayout={({ nativeEvent }) => {
        listHeightRef.current = nativeEvent.layout.height;
      }}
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
    gap: MESSAGE_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: MESSAGE_GAP / 2,
  },
});
