import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';

import { CODE_DIGITS, CODE_MINUTES, CODE_RESEND_SECONDS, RefusedError } from '@godwit/core/records';

import { firstRow, transaction } from '../db/pool.ts';
import { rateLimited, unavailable } from '../http/errors.ts';
import type { Mail } from '../mail/mailer.ts';
import type { Services } from '../services.ts';
import { type Allowance, refund, spend } from './counters.ts';

const GUESSES_PER_CODE = 5;

function codeMail(to: string, code: string): Mail {
  const text = [
    `Your Godwit sign-in code is ${code}`,
    `It works once, for ${CODE_MINUTES} minutes.`,
    'If you did not ask for it, you can ignore this email.',
  ];
  return { to, subject: 'Your Godwit sign-in code', text: text.join('\n\n') };
}

async function storeCode({ db, keyring }: Services, id: string, email: string, code: string): Promise<void> {
  const stored = await transaction(db, async (sql) => {
    await sql.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);
    return firstRow(
      sql,
      `insert into sign_in_codes (id, email, code_hash, expires_at)
       select $1, $2, $3, now() + make_interval(mins => $4)
       where not exists (select from sign_in_codes where email = $2 and sent_at > now() - make_interval(secs => $5))
       returning 1`,
      [id, email, keyring.keyedHash('code', id, code), CODE_MINUTES, CODE_RESEND_SECONDS],
    );
  });
  if (!stored)
    throw rateLimited(`We’ve just sent you a code. Wait ${CODE_RESEND_SECONDS} seconds before asking for another.`);
}

/** Mails a code and gives its challenge id. Nothing here depends on whether the address has an account. */
export async function sendCode(services: Services, email: string, ip: string): Promise<string> {
  const id = randomUUID();
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const allowances: Allowance[] = [
    { of: ['send', email, ip], max: 10, per: 'hour' },
    { of: ['send', ip], max: services.limits.SIGN_INS_PER_IP_HOUR, per: 'hour' },
    { of: ['send', email], max: 40, per: 'hour' },
  ];
  await storeCode(services, id, email, code);
  try {
    await spend(services, allowances, 'That’s too many codes for now. Try again in an hour.');
    await services.mailer.send(codeMail(email, code));
    return id;
  } catch (error) {
    await services.db.query('delete from sign_in_codes where id = $1', [id]);
    if (error instanceof RefusedError) throw error;
    // Trying while the mail server is down must not lock the address out once it is back.
    await refund(
      services,
      allowances.filter(({ of }) => of.includes(email)),
    );
    throw unavailable(
      'mail_failed',
      'We couldn’t send the email. Check the address, and try again in a moment.',
      error,
    );
  }
}

/** Uses a code up and gives its address. A guess is counted before it is checked, so guessing in parallel gains nothing. */
export async function redeemCode(services: Services, id: string, code: string, ip: string): Promise<string> {
  const { db, keyring } = services;
  const spent = new RefusedError({
    code: 'code_expired',
    message: 'That code no longer works. Ask for a new one.',
    field: 'code',
  });
  const challenge = await firstRow<{ email: string; code_hash: Buffer }>(
    db,
    'update sign_in_codes set guesses = guesses + 1 where id = $1 and guesses < $2 and expires_at > now() returning email, code_hash',
    [id, GUESSES_PER_CODE],
  );
  if (!challenge) throw spent;

  const allowances: Allowance[] = [
    { of: ['guess', challenge.email, ip], max: 20, per: 'day' },
    { of: ['guess', challenge.email], max: 200, per: 'day' },
  ];
  await spend(services, allowances, 'That’s too many wrong codes. Try again tomorrow.');
  if (!timingSafeEqual(challenge.code_hash, keyring.keyedHash('code', id, code))) {
    throw new RefusedError({
      code: 'code_wrong',
      message: 'That isn’t the code we sent. Check it and try again.',
      field: 'code',
    });
  }
  await refund(services, allowances);
  if (!(await firstRow(db, 'delete from sign_in_codes where id = $1 returning 1', [id]))) throw spent;
  return challenge.email;
}
