import { Router } from 'express';

import { askRequestSchema } from '@contract/ask';

import { answerQuestion, type AskDependencies } from './askService';
import { parseInput } from '../http/parseInput';

export function createAskRouter(dependencies: AskDependencies): Router {
  return Router().post('/ask', async (request, response) => {
    response.json(await answerQuestion(dependencies, parseInput(askRequestSchema, request.body)));
  });
}
