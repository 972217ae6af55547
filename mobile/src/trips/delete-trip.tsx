import { formatCount } from '@godwit/core/format';
import type { Trip } from '@godwit/core/records';
import { inTrip } from '@godwit/core/trips';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { askInSheet } from '@/components/ask-in-sheet';
import { Answers } from '@/components/questions';
import { SwitchRow } from '@/components/switch-row';
import { showToast } from '@/components/toast';
import { useData } from '@/data/context';
import { useProfile } from '@/data/records';
import { unlock } from '@/documents/lock/lock-actions';
import { useLockState } from '@/documents/lock/lock-state';
import { CORNERS } from '@/theme/tokens';

/** The ids of each. */
type Belongings = { photos: string[]; documents: string[] };

function fateOf({ length }: string[], noun: string, kept: string | false): string {
  if (length === 0) return `This trip has no ${noun}s`;
  return `${formatCount(length, noun)} will ${kept || 'be deleted for good'}`;
}

function DeleteChoices({
  photos,
  documents,
  onGiveUp,
}: Belongings & { onGiveUp: (them: Belongings) => void }): ReactNode {
  const [keepPhotos, setKeepPhotos] = useState(true);
  const [keepDocuments, setKeepDocuments] = useState(true);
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
      <Answers
        danger
        confirm="Delete trip"
        cancel="Keep it"
        onConfirm={() => onGiveUp({ photos: keepPhotos ? [] : photos, documents: keepDocuments ? [] : documents })}
      />
    </>
  );
}

/** Gives a function that asks what to keep, and resolves to whether the trip was deleted. */
export function useDeleteTrip(): (trip: Trip) => Promise<boolean> {
  const { engine, save } = useData();
  const user = useProfile();
  const { locked } = useLockState();

  return async ({ id, name }) => {
    // Only what the person is asked about can go, not what a sync brings while they decide.
    const idsOf = (entity: keyof Belongings): string[] => inTrip(engine.list(entity), id).map((record) => record.id);
    const givenUp = await askInSheet<Belongings>(
      {
        title: `Delete “${name}”?`,
        detail: 'Its itinerary goes for good. Its flights and checklists are kept.',
        closeLabel: null,
      },
      (answer) => <DeleteChoices photos={idsOf('photos')} documents={idsOf('documents')} onGiveUp={answer} />,
    );
    if (!givenUp || (locked && givenUp.documents.length > 0 && !(await unlock(user)))) return false;
    const alsoDelete = [...givenUp.photos, ...givenUp.documents];
    await save('trips', { id, deletedAt: new Date().toISOString(), alsoDelete });
    showToast('Trip deleted');
    return true;
  };
}

const styles = StyleSheet.create({
  switches: { marginHorizontal: -14, borderRadius: CORNERS.dialog, overflow: 'hidden' },
});
