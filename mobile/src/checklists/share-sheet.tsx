import { RefusedError, shareLinkSchema } from '@godwit/core/records';
import { type ReactNode, useState } from 'react';

import { refusalIn } from '@/api/errors';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { closeSheet, showSheet } from '@/components/sheet';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useData } from '@/data/context';
import type { Data } from '@/data/open-data';
import { copyText } from '@/device/clipboard';
import { share } from '@/device/share';
import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

/** Sharing is never queued: the person must know at once whether a link works. */
const needsConnection =
  (what: string) =>
  (error: unknown): never => {
    throw (
      refusalIn(error) ??
      new RefusedError({ code: 'offline', message: `${what} needs a connection. Try again when you’re online.` })
    );
  };

export async function stopSharing({ api, syncSoon }: Data, id: string): Promise<void> {
  await api
    .delete(`/checklists/${id}/share`, { validateStatus: (status) => status === 204 })
    .catch(needsConnection('Stopping sharing'));
  syncSoon();
  closeSheet();
  showToast('The link no longer works');
}

function ShareLink({ id, url }: { id: string; url: string }): ReactNode {
  const styles = useStyles();
  const data = useData();
  const [copied, setCopied] = useState(false);
  const { run, busy, error } = useAction((work: () => Promise<unknown>) => work());
  return (
    <>
      <Text selectable size="label" style={styles.link}>
        {url}
      </Text>
      {error !== undefined && <Notice message={error} />}
      <Column gap={8}>
        <Button
          icon={copied ? 'check' : 'copy'}
          label={copied ? 'Link copied' : 'Copy link'}
          onPress={() => run(() => copyText(url).then(() => setCopied(true)))}
        />
        {share.hasSheet && (
          <Button kind="outlined" icon="share" label="Send link" onPress={() => run(() => share.text(url))} />
        )}
        <Button
          kind="dangerText"
          label="Stop sharing"
          disabled={busy}
          onPress={() => run(() => stopSharing(data, id))}
        />
      </Column>
    </>
  );
}

export async function shareChecklist({ api, sync, syncSoon }: Data, id: string): Promise<void> {
  // The list may be new, and the server can only share what it has.
  const { url } = await sync()
    .then(async () => shareLinkSchema.parse((await api.post<unknown>(`/checklists/${id}/share`, {})).data))
    .catch(needsConnection('Sharing'));
  syncSoon();
  showSheet({
    title: 'Share this list',
    detail: 'Anyone with the link can tick, add, rename and remove items. They don’t need an account.',
    closeLabel: 'Done',
    content: <ShareLink id={id} url={url} />,
  });
  if (share.hasSheet) await share.text(url);
}

const useStyles = themedStyles((colours) => ({
  link: { padding: 12, borderRadius: CORNERS.input, backgroundColor: colours.quiet },
}));
