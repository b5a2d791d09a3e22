import { existsSync } from 'node:fs';
import { z } from 'zod';

const ENVIRONMENT_FILE = new URL('../.env', import.meta.url);

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

const configSchema = databaseConfigSchema
  .extend({
    PUBLIC_URL: httpUrlSchema,
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(3),
    SIGNING_SECRET: z.string().min(32),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    WORKER_CONCURRENCY: z.coerce.number().int().min(0).default(4),
    TRUST_PROXY: z.coerce.number().int().min(0).default(0),
    MEDIA_DIRECTORY: z.string().default('media'),
    LLM_BASE_URL: httpUrlSchema.optional(),
    LLM_MODEL: z.string().optional(),
    LLM_API_KEY: z.string().optional(),
    TTS_BASE_URL: httpUrlSchema.optional(),
    TTS_MODEL: z.string().default('tts-1'),
    TTS_API_KEY: z.string().optional(),
    TTS_VOICE_A: z.string().default('nova'),
    TTS_VOICE_B: z.string().default('onyx'),
  })
  .refine((config) => !config.LLM_BASE_URL || config.LLM_MODEL, {
    path: ['LLM_MODEL'],
    error: 'Required when LLM_BASE_URL is set',
  });

export type Config = z.output<typeof configSchema>;

/** Returns the process's environment, with the variables of server/.env added where they are not set. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
  return process.env;
}

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (!result.success) {
    throw new Error(`Invalid configuration (see .env.example):\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

/** For commands that use nothing but the database. */
export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}
