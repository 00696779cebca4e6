import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StoryBar } from './StoryBar';
import { RAISED_TAB_OVERLAP } from '../navigation/TabBar';

/** The bottom padding that lets a tab's last row scroll clear of the story bar. */
export const FLOATING_STORY_BAR_CLEARANCE = RAISED_TAB_OVERLAP + 112;

/** Floats the story bar over the bottom of a tab's content. */
export function FloatingStoryBar(): ReactNode {
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0"
      style={{ bottom: RAISED_TAB_OVERLAP }}
    >
      <StoryBar />
    </View>
  );
}
