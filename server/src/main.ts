import { runProgram } from './command-line/runProgram';
import { languageModelConfigSchema, readConfig, serverConfigSchema } from './config';
import { createChatCompletionsModel } from './language-model/chatCompletionsModel';
import { createValhallaRoutePlanner } from './routing/valhallaRoutePlanner';
import { startServer } from './startServer';

runProgram(async () => {
  const config = readConfig(serverConfigSchema);
  await startServer({
    config,
    languageModel: createChatCompletionsModel(readConfig(languageModelConfigSchema)),
    routePlanner: createValhallaRoutePlanner(config.DATA_DIRECTORY),
  });
});
