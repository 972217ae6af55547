import type { IdProvider } from './auth/providers.ts';
import type { Keyring } from './crypto/keyring.ts';
import type { Database } from './db/pool.ts';
import type { Mailer } from './mail/mailer.ts';
import type { MediaStore } from './media/store.ts';
import type { Limits } from './settings.ts';

/** Where everything is kept, and the key to it. */
export type Stores = { db: Database; keyring: Keyring; media: MediaStore };

/** Everything that the app is built from. */
export type Services = Stores & {
  mailer: Mailer;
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
