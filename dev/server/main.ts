import cors from 'cors';
import express from 'express';

import { runProgram } from '../../server/src/command-line/runProgram';
import { languageModelConfigSchema, readConfig, serverConfigSchema } from '../../server/src/config';
import { createChatCompletionsModel } from '../../server/src/language-model/chatCompletionsModel';
import { createValhallaRoutePlanner } from '../../server/src/routing/valhallaRoutePlanner';
import { startServer } from '../../server/src/startServer';
import { createFakeLanguageModel } from '../fakes/server/fakeLanguageModel';
import { addFakeRouteFallback } from '../fakes/server/fakeRoutePlanner';

runProgram(async () => {
  const config = readConfig(serverConfigSchema);
  await startServer({
    config,
    languageModel: process.env.LLM_BASE_URL
      ? createChatCompletionsModel(readConfig(languageModelConfigSchema))
      : createFakeLanguageModel(),
    routePlanner: addFakeRouteFallback(createValhallaRoutePlanner(config.DATA_DIRECTORY)),
    // The browser preview calls the API from another origin.
    wrapApp: (app) => express().use(cors(), app),
  });
});
