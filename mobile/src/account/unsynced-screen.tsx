import { legOf, routeLabel } from '@godwit/core/flights';
import { type Flight, RULES } from '@godwit/core/records';
import type { Queued } from '@godwit/core/sync';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { InnerHeader } from '@/components/header';
import { Notice } from '@/components/notice';
import { Paged } from '@/components/paged';
import { askToConfirm } from '@/components/questions';
import { Screen } from '@/components/screen';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { attempt } from '@/components/toast';
import { useData } from '@/data/context';
import { useSyncState } from '@/data/syncing';

const PAGE_SIZE = 50;

function titleOf({ entity, record }: Queued): string {
  if (entity === 'flights' && !record.deletedAt) return routeLabel(legOf(record as Flight));
  return String(
    record.name ?? record.title ?? record.city ?? record.text ?? record.caption ?? `Your ${RULES[entity].noun}`,
  );
}

/** Where a refused record can be put right. */
function editorOf({ entity, record: { id, deletedAt, checklistId } }: Queued): Href | undefined {
  if (deletedAt) return undefined;
  const editors: Partial<Record<typeof entity, Href>> = {
    flights: { pathname: '/flights/edit', params: { id } },
    documents: { pathname: '/documents/edit', params: { id } },
    trips: { pathname: '/trips/edit', params: { id } },
    stops: { pathname: '/stops/edit', params: { id } },
    attractions: { pathname: '/attractions/edit', params: { id } },
    photos: `/photos/${id}`,
    templates: `/templates/${id}`,
    checklists: `/checklists/${id}`,
    items: `/checklists/${String(checklistId)}`,
    users: '/account',
  };
  return editors[entity];
}

function RefusedChange({ change }: { change: Queued }): ReactNode {
  const { engine, syncSoon } = useData();
  const { entity, record, refusal } = change;
  const editor = editorOf(change);

  async function discard(): Promise<void> {
    const detail = `This ${RULES[entity].noun} goes back to how your account has it. If it’s new, it is removed.`;
    if (await askToConfirm({ title: 'Discard this change?', detail, confirm: 'Discard change' })) {
      await engine.discard(entity, record.id).then(syncSoon);
    }
  }

  return (
    <Card style={styles.card}>
      <Text weight={600} numberOfLines={2}>
        {titleOf(change)}
      </Text>
      <Notice message={refusal?.message ?? ''} />
      <Row gap={8} wrap>
        {editor && <Button compact label={`Edit ${RULES[entity].noun}`} onPress={() => router.push(editor)} />}
        <Button
          compact
          kind="outlined"
          label="Try again"
          onPress={() => attempt(() => engine.save([{ entity, record }]).then(syncSoon))}
        />
        <Button compact kind="dangerText" label="Discard" onPress={() => attempt(discard)} />
      </Row>
    </Card>
  );
}

/** The changes that the server refused, each with its reason. */
export function UnsyncedScreen(): ReactNode {
  const refused = useSyncState(({ queue }) => queue).filter(({ refusal }) => refusal);
  return (
    <Screen header={<InnerHeader title="Couldn’t sync" subtitle={refused.length > 0 && 'Saved on this device only'} />}>
      {refused.length === 0 && (
        <EmptyState icon="check" title="Nothing needs a look" message="The server has refused none of your changes." />
      )}
      <Column gap={12}>
        <Paged rows={refused} pageSize={PAGE_SIZE}>
          {(shown) => shown.map((change) => <RefusedChange key={change.key} change={change} />)}
        </Paged>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { padding: 16, gap: 12 } });
