import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { sendQuestion } from '@/api/sendQuestion';
import { type PlaceReference, startQuestion } from '@/database/chatRepository';
import { clearSentDraft } from '@/store/draftStore';

import { ChatIntroduction } from './ChatIntroduction';
import { Composer } from './Composer';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { MessageList } from './MessageList';
import { useChatMessages } from './useChatMessages';
import { ConsentSheet } from '../consent/ConsentSheet';
import { useAiRequest } from '../consent/useAiRequest';
import { ReadFailure } from '../feedback/ReadFailure';

type ChatProps = {
  cityId: string;
  cityName: string;
  /** The place that new questions are about. */
  place?: PlaceReference;
};

export function Chat({ cityId, cityName, place }: ChatProps): ReactNode {
  const draftKey = place?.id ?? cityId;
  const { data: messages, isError, refetch, hasNextPage, fetchNextPage } = useChatMessages(cityId);
  const { submitRequest, consentSheetProps } = useAiRequest({
    feature: 'questions',
    startRequest: startQuestion,
    sendRequest: sendQuestion,
    onStarted: ({ text }) => clearSentDraft(draftKey, text),
  });
  const canSend = messages?.at(0)?.status !== 'sending';

  function submitQuestion(text: string): void {
    submitRequest({ id: randomUUID(), cityId, text, places: place ? [place] : [] });
  }

  function loadOlderMessages(): void {
    // Cancelling a refresh in progress would leave out the message that caused it.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  function renderMessages(): ReactNode {
    if (isError) {
      return (
        <ScrollView>
          <ReadFailure onRetry={refetch} />
        </ScrollView>
      );
    }
    if (!messages) return null;
    if (messages.length === 0) {
      return <ChatIntroduction cityName={cityName} isAboutPlace={place !== undefined} />;
    }
    return (
      <MessageList
        messages={messages}
        canResend={canSend}
        onResend={submitRequest}
        onOldestReached={loadOlderMessages}
      />
    );
  }

  return (
    <KeyboardAvoidingArea>
      <View className="flex-1">{renderMessages()}</View>
      <Composer
        draftKey={draftKey}
        isAboutPlace={place !== undefined}
        canSend={canSend}
        onSend={submitQuestion}
      />
      <ConsentSheet {...consentSheetProps} />
    </KeyboardAvoidingArea>
  );
}
