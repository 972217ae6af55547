export type Mail = { to: string; subject: string; text: string };

/** Resolves once the mail server has accepted the mail. */
export type Mailer = { send: (mail: Mail) => Promise<void> };
