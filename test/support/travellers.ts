import { randomUUID } from 'node:crypto';

import { apiClient } from '../../dev/api-client.ts';

export const newEmail = () => `traveller-${randomUUID().slice(0, 8)}@example.com`;

/** The code in the latest mail to an address. */
export const codeFor = (server, email) =>
  server.mails.findLast((mail) => mail.to === email)?.text.match(/\b\d{8}\b/)[0];

/** Signs in by emailed code, and gives the tokens with a client that uses them. */
export async function signIn(server, email = newEmail()) {
  const { call } = apiClient(server.url);
  const { challengeId } = await (await call('POST', '/auth/code', { email })).json();
  const signedIn = await (await call('POST', '/auth/login', { challengeId, code: codeFor(server, email) })).json();
  if (!signedIn.accessToken) throw new Error(`Signing in failed: ${JSON.stringify(signedIn)}`);
  return { email, ...signedIn, ...apiClient(server.url, signedIn.accessToken) };
}

/** Shares one of a traveller's checklists, and gives its `token` and `url`. */
export const shareList = async (traveller, id) => (await traveller.call('POST', `/checklists/${id}/share`)).json();
