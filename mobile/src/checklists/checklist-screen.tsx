import { progressLabel, progressOf, type Starter } from '@godwit/core/checklists';
import { joinDetails } from '@godwit/core/format';
import { type Checklist, inOrder, moveTo } from '@godwit/core/records';
import { type Edit, oneAtATime, type Patch } from '@godwit/core/sync';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Chip } from '@/components/chips';
import { InnerHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { showMenu } from '@/components/menu';
import { MissingScreen } from '@/components/missing-screen';
import { goBack } from '@/components/navigation';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { askToConfirm } from '@/components/questions';
import { Screen } from '@/components/screen';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { chooseTrip } from '@/components/trip-field';
import { useAction } from '@/components/use-action';
import { useData } from '@/data/context';
import { useOpenRecord, useRecord, useRecords } from '@/data/records';
import { usePullToRefresh, useSyncEvery } from '@/data/syncing';

import { askForTemplate, askToRename, newItems } from './actions';
import { AddLine } from './add-line';
import { LineList } from './line-list';
import { shareChecklist, stopSharing } from './share-sheet';

const SHARED_POLL_MS = 5000;

function OpenChecklist({ checklist }: { checklist: Checklist }): ReactNode {
  const { id, name, tripId, shareEnabled } = checklist;
  const data = useData();
  const trips = useRecords('trips');
  const items = inOrder(useRecords('items').filter(({ checklistId }) => checklistId === id));
  const deleted = useRecord('checklists', id) === undefined;
  const refresh = usePullToRefresh();
  const sharing = useAction(() => shareChecklist(data, id));
  const [hidesTicked, setHidesTicked] = useState(false);
  const [inTurn] = useState(oneAtATime);
  useSyncEvery(useIsFocused() && shareEnabled && SHARED_POLL_MS);

  const progress = progressOf(items);
  const shown = hidesTicked ? items.filter(({ checked }) => !checked) : items;

  const saveItems = (patches: Patch<'items'>[]): Promise<void> =>
    data.saveAll(patches.map((record): Edit => ({ entity: 'items', record })));
  // In turn, so that each of several quick additions lands after the one before.
  const add = (lines: Starter['items']): Promise<void> =>
    inTurn(() => data.saveAll(newItems(id, lines, data.engine.list('items'))));

  async function untickAll(): Promise<void> {
    const ticked = items.filter(({ checked }) => checked);
    const set = (checked: boolean): Promise<void> => saveItems(ticked.map((item) => ({ id: item.id, checked })));
    await set(false);
    showToast('Everything is unticked', { label: 'Undo', onPress: () => set(true) });
  }

  async function remove(): Promise<void> {
    const detail = `Its items go with it${shareEnabled ? ', and its link stops working' : ''}. Your templates stay.`;
    if (
      !(await askToConfirm({ title: 'Delete this checklist?', detail, confirm: 'Delete checklist', cancel: 'Keep it' }))
    )
      return;
    await data.remove('checklists', id);
    goBack('/checklists');
  }

  function showActions(): void {
    const moveToTrip = (): void =>
      chooseTrip({
        trips,
        chosen: tripId,
        none: 'No trip',
        onChoose: (chosen) => data.save('checklists', { id, tripId: chosen }),
      });
    showMenu({
      title: name,
      actions: [
        { label: 'Rename checklist', icon: 'edit-2', onPress: () => askToRename(data, 'checklists', checklist) },
        progress.done > 0 && { label: 'Untick all', icon: 'square', onPress: untickAll },
        {
          label: 'Save as template',
          icon: 'copy',
          onPress: () => askForTemplate(data, 'Save as template', { name, items }),
        },
        trips.length > 0 && { label: 'Move to a trip', icon: 'briefcase', onPress: moveToTrip },
        shareEnabled && { label: 'Stop sharing', icon: 'slash', onPress: () => stopSharing(data, id) },
        { label: 'Delete checklist', icon: 'trash-2', danger: true, onPress: remove },
      ],
    });
  }

  const header = (
    <>
      <InnerHeader
        title={name}
        subtitle={joinDetails(trips.find((trip) => trip.id === tripId)?.name, shareEnabled && 'Shared') || undefined}
        onBack={() => goBack('/checklists')}
      >
        <IconButton icon="share" label="Share" disabled={sharing.busy} onPress={sharing.run} />
        <IconButton icon="more-horizontal" label="Checklist actions" onPress={showActions} />
      </InnerHeader>
      {sharing.error !== undefined && <Notice message={sharing.error} />}
      {items.length > 0 && (
        <Row gap={16}>
          <Column grow gap={4}>
            <Text role="status" size="label" colour="secondary">
              {progressLabel(progress)}
            </Text>
            <ProgressBar label="Ticked" share={progress.done / progress.total} />
          </Column>
          <Chip
            icon={hidesTicked ? 'eye' : 'eye-off'}
            label={hidesTicked ? 'Show ticked' : 'Hide ticked'}
            onPress={() => setHidesTicked(!hidesTicked)}
          />
        </Row>
      )}
    </>
  );

  return (
    <Screen header={header} refresh={refresh} footer={<AddLine lines={items} onAdd={add} deleted={deleted} />}>
      {shown.length === 0 && (
        <Text colour="secondary">
          {items.length > 0
            ? 'Everything is ticked. Have a good trip.'
            : 'Type the first item below, or paste a whole list.'}
        </Text>
      )}
      <LineList
        lines={shown}
        onChange={(itemId, change) => saveItems([{ ...change, id: itemId }])}
        onMove={(itemId, toIndex, group) => saveItems(moveTo(group, itemId, toIndex))}
        onDelete={(item) => data.remove('items', item.id).then(() => () => saveItems([{ id: item.id }]))}
      />
    </Screen>
  );
}

export function ChecklistScreen(): ReactNode {
  const checklist = useOpenRecord('checklists', useLocalSearchParams<{ id: string }>().id);
  return checklist ? <OpenChecklist checklist={checklist} /> : <MissingScreen noun="checklist" />;
}
