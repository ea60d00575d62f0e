import path from 'node:path';
import { z } from 'zod';
import { UsageError } from './errors.js';

const isAddressOrRange = (text) => z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(text).success;

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    WORKERS: z.coerce.number().int().min(1).max(64).default(1),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    ALLOW_PRIVATE_URLS: z.stringbool().default(false),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .refine((list) => list.every(isAddressOrRange), 'give addresses or ranges, such as 127.0.0.1,10.0.0.0/8')
      .optional(),
    METRICS_TOKEN: z
      .string()
      .regex(/^\S{20,}$/, 'use at least 20 characters, with no space')
      .optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine((env) => env.WORKERS === 1 || env.DATABASE_URL, {
    path: ['WORKERS'],
    error: 'more than one process needs PostgreSQL: set DATABASE_URL',
  });

export function readConfig(environment = process.env) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (error) throw new UsageError(error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`).join('\n'));

  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    workers: env.WORKERS,
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    allowPrivateUrls: env.ALLOW_PRIVATE_URLS,
    trustProxy: env.TRUST_PROXY,
    metricsToken: env.METRICS_TOKEN,
    logLevel: env.LOG_LEVEL,
  };
}

export const addressOf = (host, port) => `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
