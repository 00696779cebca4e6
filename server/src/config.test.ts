import { expect, test } from 'vitest';

import { languageModelConfigSchema, readConfig, serverConfigSchema } from './config';

const DATABASE_URL = 'postgres://localhost/rawi';

test('a missing variable is named', () => {
  expect(() => readConfig(serverConfigSchema, {})).toThrow(/^DATABASE_URL: must be set/);
});

test('an empty variable takes its default', () => {
  expect(readConfig(serverConfigSchema, { DATABASE_URL, PORT: '' }).PORT).toBe(4000);
});

test('an invalid value is named', () => {
  expect(() => readConfig(serverConfigSchema, { DATABASE_URL, PORT: 'http' })).toThrow(/^PORT:/);
});

test('the language model has no default host', () => {
  expect(() => readConfig(languageModelConfigSchema, { LLM_MODEL: 'model' })).toThrow(
    /^LLM_BASE_URL:/,
  );
});
