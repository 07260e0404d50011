import express from 'express';
import * as z from 'zod';

const DATABASE_URL_MESSAGE = 'must be a URL such as postgres://user:password@localhost/trotwell';

function isProxyList(text: string): boolean {
  try {
    return Boolean(express().set('trust proxy', text));
  } catch {
    return false;
  }
}

// Express reads a string as a list of addresses, so hop counts and booleans need their own types.
const trustProxySchema = z.union([
  z.string().regex(/^\d+$/).transform(Number),
  z.stringbool({ truthy: ['true'], falsy: ['false'] }),
  z.string().refine(isProxyList, 'must be a list of addresses, subnets or names such as loopback'),
]);

const configSchema = z
  .object({
    DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })
      .optional(),
    MAIL_FROM: z.string().optional(),
    SUPPORT_EMAIL: z.email().optional(),
    WEB_DIRECTORY: z.string().default('dist/web'),
    TRUST_PROXY: trustProxySchema.default('loopback'),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1200),
    AUTH_RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(30),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is required when SMTP_URL is set',
  });

export type Config = z.output<typeof configSchema>;

/** Throws one error that names every invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}
