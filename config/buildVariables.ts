import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https URL' });
const keySchema = z.string('must be set').trim().min(1, 'must be set');

const productionSchema = z.object({
  API_URL: httpsUrlSchema,
  PRIVACY_POLICY_URL: httpsUrlSchema,
  GOOGLE_MAPS_ANDROID_KEY: keySchema,
  GOOGLE_MAPS_IOS_KEY: keySchema,
  AI_PROVIDER_NAME: z.string().optional(),
  APP_ID: z.string().optional(),
  BUILD_NUMBER: z.coerce.number().int().positive().optional(),
});

export type EnvironmentVariables = Record<string, string | undefined>;

export type BuildVariables = Partial<z.infer<typeof productionSchema>> & { isDevelopment: boolean };

/** A build is for production, and needs all its variables, unless `APP_VARIANT` is `development`. */
export function readBuildVariables(environment: EnvironmentVariables): BuildVariables {
  const isDevelopment = environment.APP_VARIANT === 'development';
  const result = (isDevelopment ? productionSchema.partial() : productionSchema).safeParse(
    environment,
  );
  if (result.success) return { ...result.data, isDevelopment };
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Cannot build the app: ${problems.join('; ')}. See docs/building-for-phones.md.`);
}
