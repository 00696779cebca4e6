import { setAudioModeAsync } from 'expo-audio';
import { speak } from 'expo-speech';

import { expoSpeech } from './speech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));

test('the audio session plays in silent mode and in the background', async () => {
  await expoSpeech.setAudioSessionActive(true);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true }),
  );
});

test('an utterance names its language, voice and rate', () => {
  expoSpeech.enqueueUtterance({ text: 'مرحبًا', language: 'ar', voiceId: 'voice-1', rate: 1 });
  expect(speak).toHaveBeenCalledWith(
    'مرحبًا',
    expect.objectContaining({ language: 'ar', voice: 'voice-1', rate: 1 }),
  );
});
