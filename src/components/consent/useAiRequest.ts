import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { LocalDatabase } from '@/database/localDatabase';
import type { QuotaFeature, StartOutcome } from '@/domain/quota';
import { useLocalMutation } from '@/hooks/localData';
import type { Services } from '@/services/services';
import { useServices } from '@/services/servicesContext';
import { savePreferences, usePreferenceStore } from '@/store/preferenceStore';

import type { ConsentSheetProps } from './ConsentSheet';

type AiRequestOptions<Input> = {
  feature: QuotaFeature;
  /** Checks the quota and stores the request as in flight, in one transaction. */
  startRequest: (database: LocalDatabase, input: Input) => Promise<StartOutcome>;
  /** Sends a started request and stores its outcome. It continues after the screen closes. */
  sendRequest: (services: Services, input: Input) => Promise<void>;
  onStarted?: (input: Input) => void;
};

type AiRequest<Input> = {
  submitRequest: (input: Input) => void;
  /** The caller renders a `ConsentSheet` with these. */
  consentSheetProps: ConsentSheetProps;
};

/** The one path of a question or a scan to the language model: consent, then quota, then the request. */
export function useAiRequest<Input>({
  feature,
  startRequest,
  sendRequest,
  onStarted,
}: AiRequestOptions<Input>): AiRequest<Input> {
  const services = useServices();
  const [inputAwaitingConsent, setInputAwaitingConsent] = useState<Input | null>(null);
  const { mutate: sendStartedRequest } = useLocalMutation((_database, input: Input) =>
    sendRequest(services, input),
  );
  const { mutate: startWithinQuota } = useLocalMutation(async (database, input: Input) => {
    const outcome = await startRequest(database, input);
    if (outcome === 'started') {
      sendStartedRequest(input);
      onStarted?.(input);
    } else if (outcome === 'limitReached') {
      Keyboard.dismiss();
      router.navigate(`/paywall?reason=${feature}`);
    }
  });

  function submitRequest(input: Input): void {
    if (usePreferenceStore.getState().hasAiConsent) return startWithinQuota(input);
    Keyboard.dismiss();
    setInputAwaitingConsent(input);
  }

  async function grantConsent(): Promise<void> {
    if (inputAwaitingConsent === null) return;
    if (!(await savePreferences(services.database, { hasAiConsent: true }))) return;
    setInputAwaitingConsent(null);
    startWithinQuota(inputAwaitingConsent);
  }

  return {
    submitRequest,
    consentSheetProps: {
      isOpen: inputAwaitingConsent !== null,
      onAgree: grantConsent,
      onDecline: () => setInputAwaitingConsent(null),
    },
  };
}
