import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import { Refusal } from '@tillnote/core/refusal';
import { z } from 'zod';

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
  'must list addresses, ranges or "loopback", with commas between',
);

const environmentSchema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(4180),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })
      .optional(),
    MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((proxy) => proxy.trim()))
      .pipe(z.array(proxySchema))
      .default([]),
    RATE_LIMIT_FACTOR: wholeNumber(1, 1_000_000).default(1),
    AI_WORKERS: wholeNumber(1, availableParallelism()).default(1),
    MODELS_DIR: z.string().optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'error', 'silent'], 'must be debug, info, error or silent')
      .default('info'),
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set when SMTP_URL is',
  });

export type Environment = Record<string, string | undefined>;
export type Settings = ReturnType<typeof readSettings>;

/** An empty variable counts as unset. A bad one is refused by name, never by value. */
export function readSettings(environment: Environment) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new Refusal(faults.join('\n'));
  }
  const dataDir = resolve(env.DATA_DIR);
  return {
    port: env.PORT,
    host: env.HOST,
    sqliteFile: join(dataDir, 'tillnote.db'),
    mediaDir: join(dataDir, 'media'),
    databaseUrl: env.DATABASE_URL,
    smtp: env.SMTP_URL && env.MAIL_FROM ? { url: env.SMTP_URL, from: env.MAIL_FROM } : undefined,
    trustedProxies: env.TRUSTED_PROXIES,
    rateLimitFactor: env.RATE_LIMIT_FACTOR,
    aiWorkers: env.AI_WORKERS,
    modelsDir: env.MODELS_DIR,
    logLevel: env.LOG_LEVEL,
  };
}
