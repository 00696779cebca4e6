import { type PlaybackProblem, type StoryTrack, usePlaybackStore } from '@/store/playbackStore';
import { usePreferenceStore } from '@/store/preferenceStore';
import { recordUsage } from '@/store/usageStore';

import type { Speech } from './speech';

/** A speech engine that fails to start calls no callback at all. */
const START_TIMEOUT_MS = 8000;

/**
 * Each play or pause begins a new run. Callbacks of an earlier run are ignored, because iOS
 * reports a cancelled utterance as done.
 */
let currentRunId = 0;

async function releaseSpeech(speech: Speech): Promise<void> {
  const runId = ++currentRunId;
  try {
    await speech.stopSpeaking();
    if (runId === currentRunId) await speech.setAudioSessionActive(false);
  } catch {
    // iOS refuses to end a session that is still draining; the next pause ends it.
  }
}

/** Android cannot pause speech, so this stops it; playing again restarts the current paragraph. */
export function pauseStory(speech: Speech, problem: PlaybackProblem | null = null): void {
  void releaseSpeech(speech);
  usePlaybackStore.setState({ isPlaying: false, problem });
}

export function closeStory(speech: Speech): void {
  void releaseSpeech(speech);
  usePlaybackStore.setState(usePlaybackStore.getInitialState());
}

function finishParagraph(speech: Speech, { story }: StoryTrack, paragraphIndex: number): void {
  if (paragraphIndex + 1 < story.paragraphs.length) {
    usePlaybackStore.setState({ paragraphIndex: paragraphIndex + 1 });
    return;
  }
  void releaseSpeech(speech);
  usePlaybackStore.setState({ isPlaying: false, hasFinished: true, paragraphIndex: 0 });
}

/** Queues every paragraph from `startIndex` at once: timers do not run while the screen is locked. */
export async function playStory(speech: Speech, track: StoryTrack, startIndex = 0): Promise<void> {
  const runId = ++currentRunId;
  const { lang: language, paragraphs } = track.story;
  let hasStarted = false;

  function pauseRun(problem: PlaybackProblem | null): void {
    if (runId === currentRunId) pauseStory(speech, problem);
  }

  function enqueueParagraph(voiceId: string, paragraphIndex: number): void {
    speech.enqueueUtterance({
      text: paragraphs[paragraphIndex],
      language,
      voiceId,
      rate: usePreferenceStore.getState().speechRate,
      onStart: () => {
        hasStarted = true;
      },
      onDone: () => {
        if (runId === currentRunId) finishParagraph(speech, track, paragraphIndex);
      },
      onStopped: () => pauseRun(null),
      onError: () => pauseRun('speechFailed'),
    });
  }

  if (usePlaybackStore.getState().track?.story.id !== track.story.id) recordUsage('storyPlayed');
  usePlaybackStore.setState({
    track,
    paragraphIndex: startIndex,
    isPlaying: true,
    hasFinished: false,
    problem: null,
  });
  try {
    const voiceId = await speech.findVoiceId(language);
    if (runId !== currentRunId) return;
    if (voiceId === null) return pauseRun('noVoice');
    await Promise.all([speech.stopSpeaking(), speech.setAudioSessionActive(true)]);
    if (runId !== currentRunId) return;
    for (let index = startIndex; index < paragraphs.length; index++)
      enqueueParagraph(voiceId, index);
  } catch {
    return pauseRun('speechFailed');
  }
  setTimeout(() => {
    if (!hasStarted) pauseRun('speechFailed');
  }, START_TIMEOUT_MS);
}

/** Plays the loaded story from the start of its current paragraph. */
export function resumeStory(speech: Speech): void {
  const { track, paragraphIndex } = usePlaybackStore.getState();
  if (track) void playStory(speech, track, paragraphIndex);
}
