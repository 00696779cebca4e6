import { resolve } from 'node:path';

import { z } from 'zod';

import { describeIssues } from './validation';

const countSchema = z.coerce.number().int().positive();

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('must be set, for example to postgres://localhost/rawi')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LISTEN_ADDRESS: z.union([z.ipv4(), z.ipv6()], 'must be an IP address').optional(),
  DATA_DIRECTORY: z
    .string()
    .default('.data')
    .transform((directory) => resolve(directory)),
  LLM_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be set to an http or https URL' }),
  LLM_API_KEY: z.string().optional(),
  LLM_MODEL: z.string('must be set'),
  LLM_MAX_TOKENS_FIELD: z
    .enum(['max_completion_tokens', 'max_tokens'])
    .default('max_completion_tokens'),
  LLM_DAILY_CALL_LIMIT: countSchema.default(5000),
  INSTALL_REQUESTS_PER_MINUTE: countSchema.default(600),
  ADDRESS_REQUESTS_PER_MINUTE: countSchema.default(12_000),
  INSTALL_MODEL_REQUESTS_PER_HOUR: countSchema.default(120),
  ADDRESS_MODEL_REQUESTS_PER_HOUR: countSchema.default(1000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export const databaseConfigSchema = environmentSchema.pick({ DATABASE_URL: true });

export const dataDirectoryConfigSchema = environmentSchema.pick({ DATA_DIRECTORY: true });

const LANGUAGE_MODEL_VARIABLES = {
  LLM_BASE_URL: true,
  LLM_API_KEY: true,
  LLM_MODEL: true,
  LLM_MAX_TOKENS_FIELD: true,
} as const;

export const languageModelConfigSchema = environmentSchema.pick(LANGUAGE_MODEL_VARIABLES);
export type LanguageModelConfig = z.infer<typeof languageModelConfigSchema>;

export const serverConfigSchema = environmentSchema.omit(LANGUAGE_MODEL_VARIABLES);
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Reads the variables that `schema` names. An empty variable counts as unset. */
export function readConfig<Config>(
  schema: z.ZodType<Config>,
  variables: Record<string, string | undefined> = process.env,
): Config {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== '')),
  );
  if (!result.success) throw new Error(describeIssues(result.error));
  return result.data;
}
