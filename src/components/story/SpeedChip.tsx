import type { ReactNode } from 'react';

import { PillChip } from '@/design-system/PillChip';
import { isolateLeftToRight } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import { resumeStory } from '@/services/storyPlayer';
import { usePlaybackStore } from '@/store/playbackStore';
import { savePreferences, usePreferenceStore } from '@/store/preferenceStore';

const SPEECH_RATES = [1, 1.25, 1.5, 0.75];

export function SpeedChip(): ReactNode {
  const { database, speech } = useServices();
  const speechRate = usePreferenceStore((preferences) => preferences.speechRate);

  async function selectNextRate(): Promise<void> {
    const nextIndex = (SPEECH_RATES.indexOf(speechRate) + 1) % SPEECH_RATES.length;
    await savePreferences(database, { speechRate: SPEECH_RATES[nextIndex] });
    // Queued utterances keep their rate, so they are queued again.
    if (usePlaybackStore.getState().isPlaying) resumeStory(speech);
  }

  const rate = isolateLeftToRight(`${speechRate}×`);
  return (
    <PillChip
      label={rate}
      accessibilityLabel={formatMessage('story.speed', { rate })}
      onPress={selectNextRate}
    />
  );
}
