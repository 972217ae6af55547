import { z } from 'zod';

import { type Envelope, optional, text } from './fields.ts';

export const UNITS = ['km', 'mi'] as const;
export type Units = (typeof UNITS)[number];

export const userSchema = z.object({
  displayName: optional(text()),
  units: z.enum(UNITS).default('km'),
  docLock: z.boolean().default(false),
});

export type User = Envelope & z.output<typeof userSchema> & { email: string; createdAt: string };
