import type { Mailer } from '@godwit/server/mail/mailer';

export const terminalMailer: Mailer = {
  async send({ to, text }) {
    console.log(`\nMail to ${to}: ${text.split('\n')[0]}\n`);
  },
};
