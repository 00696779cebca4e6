import { millisecondsInDay } from 'date-fns/constants';

import { STORY_CACHE_DAYS } from '@contract/limits';
import type { Story } from '@contract/stories';

export function isStoryFresh(story: Story): boolean {
  return Date.now() - Date.parse(story.generatedAt) < STORY_CACHE_DAYS * millisecondsInDay;
}
