import type { Speech, Utterance } from '@/services/speech';
import type { Language } from '@contract/common';

export type FakeSpeech = Speech & {
  queue: Utterance[];
  installedLanguages: Language[];
  isAudioSessionActive: boolean;
  /** Ends the utterance being spoken and starts the next. */
  finishUtterance: () => void;
};

export function createFakeSpeech(): FakeSpeech {
  const speech: FakeSpeech = {
    queue: [],
    installedLanguages: ['en', 'ar'],
    isAudioSessionActive: false,
    findVoiceId: async (language) =>
      speech.installedLanguages.includes(language) ? `voice-${language}` : null,
    enqueueUtterance(utterance) {
      speech.queue.push(utterance);
      if (speech.queue.length === 1) utterance.onStart();
    },
    async stopSpeaking() {
      for (const utterance of speech.queue.splice(0)) utterance.onStopped();
    },
    async setAudioSessionActive(isActive) {
      speech.isAudioSessionActive = isActive;
    },
    finishUtterance() {
      speech.queue.shift()?.onDone();
      speech.queue[0]?.onStart();
    },
  };
  return speech;
}
