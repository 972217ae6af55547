import { z } from 'zod';

import { type Envelope, optional, text } from './fields.ts';

const UNITS = ['km', 'mi'] as const;
export type Units = (typeof UNITS)[number];

export const userSchema = z.object({
  displayName: optional(text()),
  units: z.enum(UNITS).default('km'),
  docLock: z.boolean().default(false),
});

export type User = Envelope & z.output<typeof userSchema> & { email: string; createdAt: string };

export const accountSummarySchema = z.object({
  storageBytes: z.number(),
  storageLimitBytes: z.number(),
  otherDevices: z.int(),
  /** The names of the sign-in providers that are linked to it. */
  providers: z.array(z.string()),
});

export type AccountSummary = z.output<typeof accountSummarySchema>;

/** The code of the refusal that a call gives when it needs a fresher sign-in. */
export const SIGN_IN_AGAIN = 'sign_in_again';
