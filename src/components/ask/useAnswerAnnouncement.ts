import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ChatMessage } from '@/database/chatRepository';
import { formatMessage } from '@/i18n/formatMessage';

/** Has a screen reader speak the answer, or the failure, of the question that was in flight. */
export function useAnswerAnnouncement(latestMessage: ChatMessage): void {
  const wasSendingRef = useRef(false);
  useEffect(() => {
    const { status, text } = latestMessage;
    if (wasSendingRef.current && status !== 'sending') {
      AccessibilityInfo.announceForAccessibility(
        status === 'failed' ? formatMessage('common.failure.offline') : text,
      );
    }
    wasSendingRef.current = status === 'sending';
  }, [latestMessage]);
}
