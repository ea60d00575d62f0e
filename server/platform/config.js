import path from 'node:path';
import { z } from 'zod';
import { UsageError } from './errors.js';

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    WORKERS: z.coerce.number().int().min(1).max(64).default(1),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    ALLOW_PRIVATE_URLS: z.stringbool().default(false),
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
    logLevel: env.LOG_LEVEL,
  };
}

export const addressOf = (host, port) => `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
