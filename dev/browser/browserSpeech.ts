import { expoSpeech, type Speech } from '@/services/speech';

import { createFakeSpeech } from '../fakes/app/fakeSpeech';

const SILENT_VOICE_ID = 'silent';
const MILLISECONDS_PER_CHARACTER = 25;

/** Uses the browser's voices. Where it has none, a silent voice takes the time that reading would. */
export function createBrowserSpeech(): Speech {
  const silentSpeech = createFakeSpeech();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // The first call makes the browser load its voices.
  speechSynthesis.getVoices();
  return {
    findVoiceId: async (language) =>
      speechSynthesis.getVoices().find(({ lang }) => lang.startsWith(language))?.voiceURI ??
      SILENT_VOICE_ID,
    enqueueUtterance(utterance) {
      if (utterance.voiceId !== SILENT_VOICE_ID) return expoSpeech.enqueueUtterance(utterance);
      const durationMs = (utterance.text.length * MILLISECONDS_PER_CHARACTER) / utterance.rate;
      silentSpeech.enqueueUtterance({
        ...utterance,
        onStart() {
          utterance.onStart();
          timer = setTimeout(silentSpeech.finishUtterance, durationMs);
        },
      });
    },
    async stopSpeaking() {
      clearTimeout(timer);
      await Promise.all([silentSpeech.stopSpeaking(), expoSpeech.stopSpeaking()]);
    },
    setAudioSessionActive: silentSpeech.setAudioSessionActive,
  };
}
