import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import { chooseVoice } from '@/domain/voices';
import type { Language } from '@contract/common';

export type Utterance = {
  text: string;
  language: Language;
  voiceId: string;
  /** 1 is the normal speed. */
  rate: number;
  onStart: () => void;
  onDone: () => void;
  onStopped: () => void;
  onError: () => void;
};

export type Speech = {
  /** Resolves to null when the phone has no voice for `language`. */
  findVoiceId: (language: Language) => Promise<string | null>;
  enqueueUtterance: (utterance: Utterance) => void;
  /** Empties the queue. iOS may still call `onDone` for the utterance that it cut off. */
  stopSpeaking: () => Promise<void>;
  /** An active session plays with the silent switch on and the screen locked, and lowers other audio. */
  setAudioSessionActive: (isActive: boolean) => Promise<void>;
};

/** iOS reaches about four times the normal speed at rate 2, so its range above 1 is compressed. */
function convertToPlatformRate(rate: number): number {
  return Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / 3 : rate;
}

export const expoSpeech: Speech = {
  findVoiceId: async (language) =>
    chooseVoice(await ExpoSpeech.getAvailableVoicesAsync(), language),
  enqueueUtterance({ text, voiceId, rate, ...options }) {
    ExpoSpeech.speak(text, {
      ...options,
      voice: voiceId,
      rate: convertToPlatformRate(rate),
      useApplicationAudioSession: true,
    });
  },
  stopSpeaking: () => ExpoSpeech.stop(),
  async setAudioSessionActive(isActive) {
    if (isActive) {
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      });
    }
    await setIsAudioActiveAsync(isActive);
  },
};
