import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const positiveIntegerSchema = z.coerce.number().int().positive();

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(20),
});
export type DatabaseConfig = z.infer<typeof databaseConfigSchema>;

export const configSchema = databaseConfigSchema
  .extend({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(3),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    PROCESS_ROLE: z.enum(['all', 'http', 'jobs']).default('all'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    CORS_ORIGIN: z.string().optional(),

    STORAGE_DIRECTORY: z.string().min(1).default('storage'),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: httpUrlSchema.optional(),
    S3_REGION: z.string().min(1).default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().default(''),
    S3_SECRET_ACCESS_KEY: z.string().default(''),
    ACCOUNT_STORAGE_MB: positiveIntegerSchema.default(20_480),
    ACCOUNT_RECORDS_PER_TABLE: positiveIntegerSchema.default(500_000),

    EXTRACTION_PROCESS_COUNT: positiveIntegerSchema.default(2),
    RECOGNITION_PROCESS_COUNT: positiveIntegerSchema.default(2),
    GENERATION_PROCESS_COUNT: positiveIntegerSchema.default(2),
    PARSER_TIMEOUT_MS: positiveIntegerSchema.default(180_000),
    PARSER_MEMORY_MB: positiveIntegerSchema.default(1536),

    LLM_BASE_URL: httpUrlSchema.optional(),
    LLM_MODEL: z.string().optional(),
    LLM_API_KEY: z.string().optional(),
    LLM_CONTEXT_TOKENS: z.coerce.number().int().min(2048).default(4096),
    LLM_TIMEOUT_MS: positiveIntegerSchema.default(300_000),

    TRANSCRIPTION_BASE_URL: httpUrlSchema.optional(),
    TRANSCRIPTION_MODEL: z.string().default('whisper-1'),
    TRANSCRIPTION_API_KEY: z.string().optional(),
    TRANSCRIPTION_CONCURRENCY: positiveIntegerSchema.default(2),
  })
  .refine((config) => !config.LLM_BASE_URL || config.LLM_MODEL, {
    path: ['LLM_MODEL'],
    error: 'LLM_MODEL is required when LLM_BASE_URL is set',
  })
  .refine(
    (config) =>
      !config.S3_BUCKET ||
      (config.S3_ENDPOINT && config.S3_ACCESS_KEY_ID && config.S3_SECRET_ACCESS_KEY),
    {
      path: ['S3_BUCKET'],
      error: 'S3_BUCKET requires S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
    },
  );

export type Config = z.infer<typeof configSchema>;

/** Parses `environment` with `schema`, or exits with a message that names each invalid variable. */
export function readConfig<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  console.error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  process.exit(1);
}
