import { formatCount } from '@godwit/core/format';
import { editsToImport, mapInStretches, type ReadRow, stillImported } from '@godwit/core/import';
import type { Edit } from '@godwit/core/sync';
import { create } from 'zustand';

import { showToast } from '@/components/toast';
import { type Data, deletion } from '@/data/open-data';
import { newId } from '@/device/ids';

type LastImport = { userId: string; fileName: string; flights: number; saved: Edit[] };

/** The latest import can be undone until the app is closed. */
export const useLastImport = create<{ last?: LastImport }>(() => ({}));

/** Hears the share that has been checked. At 1, the flights are being written to the device. */
type OnProgress = (share: number) => void;

/** Checking thousands of flights takes seconds, so it is done between frames. They are still saved all or none. */
async function saveInStretches({ engine, syncSoon }: Data, edits: Edit[], onProgress?: OnProgress): Promise<void> {
  await engine.save(edits, async (all, check) => {
    const checked = await mapInStretches(all, check, (done) => onProgress?.(done / all.length));
    onProgress?.(1);
    return checked;
  });
  syncSoon();
}

export async function undoImport(data: Data, { saved }: LastImport): Promise<void> {
  showToast('Undoing the import…');
  const deletions = stillImported(saved, data.engine).map(({ entity, record }) => deletion(entity, record.id));
  await saveInStretches(data, deletions);
  useLastImport.setState({ last: undefined });
  showToast('Import undone');
}

export async function saveImport(
  data: Data,
  fileName: string,
  rows: readonly ReadRow[],
  onProgress: OnProgress,
): Promise<void> {
  const saved = editsToImport(rows, data.engine.list('trips'), newId);
  await saveInStretches(data, saved, onProgress);
  const last = { userId: data.userId, fileName, flights: rows.length, saved };
  useLastImport.setState({ last });
  showToast(`Imported ${formatCount(rows.length, 'flight')}`, { label: 'Undo', onPress: () => undoImport(data, last) });
}
