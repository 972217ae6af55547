import { z } from 'zod';

import { KEY_BYTES } from './crypto/keyring.ts';

const list = z
  .string()
  .default('')
  .transform((text) =>
    text
      .split(',')
      .map((part) => part.trim())
      .filter(Boolean),
  );
const count = z.coerce.number().int().positive();

const masterKeySchema = z
  .base64('Give 32 random bytes in base64: openssl rand -base64 32')
  .transform((text) => Buffer.from(text, 'base64'))
  .refine((key) => key.length === KEY_BYTES, 'Give exactly 32 bytes: openssl rand -base64 32');

/** The limits that an operator may change. */
export const limitsSchema = z.object({
  SIGN_INS_PER_IP_HOUR: count.default(100),
  STORAGE_MB_PER_ACCOUNT: count.default(5120),
  SHARED_READS_PER_IP_MINUTE: count.default(600),
  SHARED_WRITES_PER_IP_MINUTE: count.default(120),
});

const settingsSchema = limitsSchema.extend({
  DATABASE_URL: z
    .string('Give PostgreSQL’s address')
    .regex(/^postgres(ql)?:\/\//, 'Give an address such as postgres://godwit@localhost/godwit'),
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: 'Give the address that people open, such as https://godwit.example',
  }),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'Give a mail server, such as smtps://user:password@mail.example:465',
  }),
  MAIL_FROM: z.string('Give the address that sign-in codes come from').includes('@'),
  MEDIA_DIR: z.string('Give a private folder for photos and documents').min(1),
  MASTER_KEY: masterKeySchema,
  HOST: z.string().default('localhost'),
  PORT: count.max(65_535).default(3000),
  TRUSTED_PROXIES: list.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Give addresses or ranges, such as 10.0.0.0/8')),
  ),
  GOOGLE_CLIENT_IDS: list,
  APPLE_CLIENT_IDS: list,
});

export type Limits = z.output<typeof limitsSchema>;
export type Settings = z.output<typeof settingsSchema>;

function read<T>(schema: z.ZodType<T>, env: NodeJS.ProcessEnv): T {
  // A blank setting is one that was left out. An empty HOST would otherwise listen on every address.
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new Error(['These settings are missing or wrong:', ...problems].join('\n'));
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  return read(settingsSchema, env);
}

export function readNewMasterKey(env: NodeJS.ProcessEnv): Buffer {
  return read(z.object({ NEW_MASTER_KEY: masterKeySchema }), env).NEW_MASTER_KEY;
}
