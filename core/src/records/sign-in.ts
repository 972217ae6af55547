import { z } from 'zod';

import { id, optional, text } from './fields.ts';
import { userSchema } from './user.ts';

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 10;
export const CODE_RESEND_SECONDS = 30;
/** How long a sign-in counts as proof of who is holding the device. */
export const FRESH_SIGN_IN_MS = 10 * 60_000;
/** The browser build sends this header with the value `cookie`, and gets its refresh token as an HttpOnly cookie. */
export const SESSION_HEADER = 'x-godwit-session';

const EMAIL_HINT = 'Enter an email address such as ada@example.com.';
const CODE_HINT = `Enter the ${CODE_DIGITS} digits from the email.`;

export const codeRequestSchema = z.object({
  email: z
    .string(EMAIL_HINT)
    .trim()
    .toLowerCase()
    .min(1, 'What’s your email address?')
    .max(254, EMAIL_HINT)
    .check(z.email(EMAIL_HINT)),
});

export const loginSchema = z.object({
  challengeId: id,
  code: z
    .string(CODE_HINT)
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), CODE_HINT),
});

export const socialLoginSchema = z.object({
  provider: text(),
  idToken: text(undefined, 10_000),
  nonce: text(),
  /** Apple gives the name to the app alone, and only once. */
  name: optional(text()),
});

export const signedInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user: z.looseObject({ id, email: z.string(), displayName: z.string().nullable(), units: userSchema.shape.units }),
});

export type SignedIn = z.output<typeof signedInSchema>;
