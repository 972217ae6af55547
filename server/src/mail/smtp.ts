import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer.ts';

// Someone is waiting at the sign-in screen, so give up well before nodemailer's two minutes.
const TIMEOUT_MS = 10_000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    { url, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
