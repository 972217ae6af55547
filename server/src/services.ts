import type { IdProvider } from './auth/providers.ts';
import type { Keyring } from './crypto/keyring.ts';
import type { Database } from './db/pool.ts';
import type { Mailer } from './mail/mailer.ts';
import type { MediaStore } from './media/store.ts';
import type { Limits } from './settings.ts';

/** Everything that the app is built from. */
export type Services = {
  db: Database;
  keyring: Keyring;
  mailer: Mailer;
  media: MediaStore;
  providers: IdProvider[];
  publicUrl: string;
  limits: Limits;
  /** Addresses or ranges whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
  /** The exported browser app. Without it, only the API is served. */
  webAppDir?: string;
  /** Where the log's JSON lines go. Without it, nothing is logged. */
  log?: { level: 'info' | 'warn'; stream: { write: (line: string) => void } };
};
