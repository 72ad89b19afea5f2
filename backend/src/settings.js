import { AI_TIMEOUT_MS } from '@tsugimeshi/core';
import { z } from 'zod';

const createIntegerSchema = (min, max = 1e9) => z.coerce.number().int().min(min).max(max);
const createUrlSchema = (protocol, example) =>
  z.string(`required, such as ${example}`).regex(protocol, `expected a URL such as ${example}`);

const originSchema = z
  .string()
  .regex(/^(\*|https?:\/\/[^/]+)$/, 'expected * or origins such as https://app.example.com');

const environmentSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:\/\//, 'postgres://user:password@host/tsugimeshi'),
  DATABASE_POOL_SIZE: createIntegerSchema(2).default(10),
  SMTP_URL: createUrlSchema(/^smtps?:\/\//, 'smtps://user:password@host'),
  MAIL_FROM: z.string().default('Tsugimeshi <no-reply@localhost>'),
  MAIL_TIMEOUT_MS: createIntegerSchema(1).default(10_000),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .pipe(z.array(originSchema))
    .default([]),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0).default(0),
  SIGN_IN_CODES_PER_IP_PER_HOUR: createIntegerSchema(1).default(300),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  MEDIA_DIRECTORY: z.string().default('media'),
  MEDIA_TIMEOUT_MS: createIntegerSchema(1).default(10_000),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: createUrlSchema(/^https?:\/\//, 'https://s3.example.com').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  MODEL_BASE_URL: createUrlSchema(/^https?:\/\//, 'http://127.0.0.1:8080/v1').optional(),
  MODEL_NAME: z.string().default('diary'),
  MODEL_API_KEY: z.string().optional(),
  MODEL_CONCURRENCY: createIntegerSchema(1).default(2),
  OCR_CONCURRENCY: createIntegerSchema(1).default(1),
});

const REQUIRED_S3_VARIABLES = ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

// A partial S3 configuration must not fall back to the local directory unnoticed.
function checkS3Variables(variables, context) {
  if (![...REQUIRED_S3_VARIABLES, 'S3_ENDPOINT'].some((name) => variables[name])) return;
  for (const name of REQUIRED_S3_VARIABLES.filter((name) => !variables[name])) {
    context.addIssue({ code: 'custom', path: [name], message: 'required for an S3 media store' });
  }
}

/**
 * Validates `environment` (variable name to string; an empty value counts as unset).
 * @throws {Error} naming every missing or invalid variable, without its value.
 */
export function parseSettings(environment) {
  const { data: variables, error } = environmentSchema
    .superRefine(checkS3Variables)
    .safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')));
  if (error) {
    const lines = error.issues.map(({ path, message }) => `  ${path[0]}: ${message}`);
    throw new Error(['Invalid settings (see .env.example):', ...lines].join('\n'));
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    mailTimeoutMs: variables.MAIL_TIMEOUT_MS,
    host: variables.HOST,
    port: variables.PORT,
    corsOrigins: variables.CORS_ORIGINS,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    signInCodesPerIpPerHour: variables.SIGN_IN_CODES_PER_IP_PER_HOUR,
    logLevel: variables.LOG_LEVEL,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    mediaTimeoutMs: variables.MEDIA_TIMEOUT_MS,
    aiTimeoutMs: AI_TIMEOUT_MS,
    ocrConcurrency: variables.OCR_CONCURRENCY,
    model: variables.MODEL_BASE_URL && {
      baseUrl: variables.MODEL_BASE_URL,
      name: variables.MODEL_NAME,
      apiKey: variables.MODEL_API_KEY,
      concurrency: variables.MODEL_CONCURRENCY,
    },
    s3: variables.S3_BUCKET && {
      bucket: variables.S3_BUCKET,
      endpoint: variables.S3_ENDPOINT,
      region: variables.S3_REGION,
      credentials: {
        accessKeyId: variables.S3_ACCESS_KEY_ID,
        secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
      },
    },
  };
}
