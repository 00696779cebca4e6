import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PillButton } from '@/design-system/PillButton';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import { playStory } from '@/services/storyPlayer';

import type { PlaceStory } from './usePlaceStory';

type StoryButtonProps = { placeStory: PlaceStory };

/** Plays an unlocked story, spends the city's free one, or opens the paywall. */
export function StoryButton({ placeStory }: StoryButtonProps): ReactNode {
  const { speech } = useServices();
  const { access, track, isLoading, playFreeStory } = placeStory;

  switch (access) {
    case undefined:
      return null;
    case 'locked':
      return (
        <PillButton
          variant="outlined"
          icon="lock"
          label={formatMessage('story.unlock')}
          onPress={() => router.navigate('/paywall?reason=story')}
        />
      );
    case 'freeOffer':
      return (
        <PillButton
          icon="play"
          label={formatMessage('story.playFree')}
          isLoading={isLoading}
          onPress={playFreeStory}
        />
      );
    case 'unlocked':
      return (
        <PillButton
          icon="play"
          label={formatMessage('story.listen')}
          isLoading={isLoading}
          onPress={() => track && playStory(speech, track)}
        />
      );
  }
}
