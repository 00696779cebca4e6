import { Router } from 'express';

import { storyRequestSchema } from '@contract/stories';

import type { StoryService } from './storyService';
import { parseInput } from '../http/parseInput';

export function createStoryRouter({ storyService }: { storyService: StoryService }): Router {
  return Router().post('/story', async (request, response) => {
    response.json(await storyService.getStory(parseInput(storyRequestSchema, request.body)));
  });
}
