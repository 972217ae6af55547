// The lock of a browser that can't check a face or a fingerprint. Phones never use it.
import { fromBase64, toBase64 } from '@godwit/core/files';

export const LEAST_PASSCODE_LENGTH = 6;

const ITERATIONS = 600_000;
const FREE_GUESSES = 5;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 3_600_000;

export type Passcode = { salt: string; hash: string; guesses: number; waitUntil: number };

async function hashOf(typed: string, salt: string): Promise<string> {
  const bytes = new TextEncoder().encode(typed.normalize());
  const key = await crypto.subtle.importKey('raw', bytes, 'PBKDF2', false, ['deriveBits']);
  const how = { name: 'PBKDF2', hash: 'SHA-256', salt: fromBase64(salt), iterations: ITERATIONS };
  return toBase64(new Uint8Array(await crypto.subtle.deriveBits(how, key, 256)));
}

export async function newPasscode(typed: string): Promise<Passcode> {
  const salt = toBase64(crypto.getRandomValues(new Uint8Array(16)));
  return { salt, hash: await hashOf(typed, salt), guesses: 0, waitUntil: 0 };
}

export async function isPasscode({ salt, hash }: Passcode, typed: string): Promise<boolean> {
  return (await hashOf(typed, salt)) === hash;
}

/** The fifth guess in a row brings a wait of 30 s, which doubles with each one after it, up to an hour. */
export function afterGuess(passcode: Passcode, now: number): Passcode {
  const guesses = passcode.guesses + 1;
  const wait = Math.min(FIRST_WAIT_MS * 2 ** (guesses - FREE_GUESSES), LONGEST_WAIT_MS);
  return { ...passcode, guesses, waitUntil: guesses < FREE_GUESSES ? 0 : now + wait };
}
