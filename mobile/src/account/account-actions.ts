import { localDate } from '@godwit/core/calendar';
import { formatCount } from '@godwit/core/format';
import { RULES, SIGN_IN_AGAIN } from '@godwit/core/records';

import { notOurServer, refusalIn } from '@/api/errors';
import { renewTokens } from '@/api/session';
import { confirmByEmail } from '@/auth/confirm-by-email';
import { askToConfirm } from '@/components/questions';
import { showToast } from '@/components/toast';
import type { Data } from '@/data/open-data';
import { saveZip } from '@/device/save-zip';

import { leaveDevice } from './sign-out';
import { summaryQuery } from './summary';

const COUNTED = ['flights', 'trips', 'photos', 'documents', 'checklists'] as const;

/** Hotel Wi-Fi answers 200 to anything, so only our own 204 means that it was done. */
async function deleteAt({ api }: Data, path: string): Promise<void> {
  if ((await api.delete(path)).status !== 204) throw notOurServer();
}

export async function downloadEverything({ sync, files, userId }: Data, serverUrl: string): Promise<void> {
  await sync();
  const detail = 'Some files haven’t been uploaded from this device yet, and won’t be in the zip.';
  const question = { title: 'Download now?', detail, confirm: 'Download anyway', danger: false };
  if (files.state.getState().unsent.length > 0 && !(await askToConfirm(question))) return;
  const headers = { authorization: `Bearer ${await renewTokens(serverUrl, userId)}` };
  await saveZip({ url: `${serverUrl}/account/archive`, headers, name: `godwit-${localDate()}.zip` });
}

export async function signOutOthers(data: Data): Promise<void> {
  const detail = 'They go back to Sign-in when they next connect. This device stays signed in.';
  if (!(await askToConfirm({ title: 'Sign out other devices?', detail, confirm: 'Sign them out' }))) return;
  await deleteAt(data, '/account/other-sessions');
  showToast('Your other devices are signed out');
  await data.queries.invalidateQueries(summaryQuery(data.api));
}

export async function deleteAccount(data: Data): Promise<void> {
  const { providers } = await data.queries.fetchQuery(summaryQuery(data.api));
  const held = COUNTED.flatMap((entity) => {
    const { length } = data.engine.list(entity);
    return length > 0 ? formatCount(length, RULES[entity].noun) : [];
  });
  const detail = [
    `Everything in it is removed from the server and from this device${held.length > 0 ? `: ${held.join(', ')}` : ''}.`,
    'Shared links stop working. This can’t be undone.',
    ...(providers.includes('apple')
      ? ['Afterwards, remove Godwit under Sign in with Apple in your Apple Account.']
      : []),
  ].join(' ');
  if (!(await askToConfirm({ title: 'Delete your account?', detail, confirm: 'Delete everything', cancel: 'Keep it' })))
    return;

  try {
    await deleteAt(data, '/account');
  } catch (error) {
    if (refusalIn(error)?.refusal.code !== SIGN_IN_AGAIN) throw error;
    const why = 'We’ll email you a code. Entering it deletes your account.';
    if (!(await confirmByEmail(why, 'Delete everything'))) return;
    await deleteAt(data, '/account');
  }
  await leaveDevice(data);
}
