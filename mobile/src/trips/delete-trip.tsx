import { formatCount } from '@godwit/core/format';
import type { Trip } from '@godwit/core/records';
import { inTrip } from '@godwit/core/trips';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/notice';
import { Answers } from '@/components/questions';
import { closeSheet, showSheet } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import { showToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useData } from '@/data/context';

function fateOf({ length }: readonly unknown[], noun: string, kept: string | false): string {
  return length === 0
    ? `This trip has no ${noun}s`
    : `${formatCount(length, noun)} will ${kept || 'be deleted for good'}`;
}

function DeleteChoices({ id, onDeleted }: { id: string; onDeleted: () => void }): ReactNode {
  const { engine, save } = useData();
  // Only what the person was asked about can go, not what a sync brings while they decide.
  const [photos] = useState(() => inTrip(engine.list('photos'), id));
  const [documents] = useState(() => inTrip(engine.list('documents'), id));
  const [keepPhotos, setKeepPhotos] = useState(true);
  const [keepDocuments, setKeepDocuments] = useState(true);

  const { run, busy, error } = useAction(async () => {
    const givenUp = [...(keepPhotos ? [] : photos), ...(keepDocuments ? [] : documents)];
    await save('trips', { id, deletedAt: new Date().toISOString(), alsoDelete: givenUp.map((record) => record.id) });
    onDeleted();
    closeSheet();
    showToast('Trip deleted');
  });

  return (
    <>
      <View style={styles.switches}>
        <SwitchRow
          icon="image"
          title="Keep photos"
          detail={fateOf(photos, 'photo', keepPhotos && 'stay on your map')}
          value={keepPhotos}
          onChange={setKeepPhotos}
        />
        <SwitchRow
          icon="file-text"
          title="Keep documents"
          detail={fateOf(documents, 'document', keepDocuments && 'stay in Documents')}
          value={keepDocuments}
          onChange={setKeepDocuments}
        />
      </View>
      {error !== undefined && <Notice message={error} />}
      <Answers danger confirm="Delete trip" cancel="Keep it" busy={busy} onConfirm={run} />
    </>
  );
}

/** Asks what to keep, and resolves to whether the trip was deleted. */
export function deleteTrip({ id, name }: Trip): Promise<boolean> {
  return new Promise((resolve) =>
    showSheet({
      title: `Delete “${name}”?`,
      detail: 'Its itinerary goes for good. Its flights and checklists are kept.',
      closeLabel: null,
      onClose: () => resolve(false),
      content: <DeleteChoices id={id} onDeleted={() => resolve(true)} />,
    }),
  );
}

const styles = StyleSheet.create({ switches: { marginHorizontal: -14 } });
