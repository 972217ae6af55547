import { formatCount } from '@godwit/core/format';
import { editsToImport, type ReadRow, stillImported } from '@godwit/core/import';
import type { Edit } from '@godwit/core/sync';
import { create } from 'zustand';

import { showToast } from '@/components/toast';
import { type Data, deletion } from '@/data/open-data';
import { newId } from '@/device/ids';

type LastImport = { userId: string; fileName: string; flights: number; saved: Edit[] };

/** The latest import can be undone until the app is closed. */
export const useLastImport = create<{ last?: LastImport }>(() => ({}));

export async function undoImport({ engine, saveAll }: Data, { saved }: LastImport): Promise<void> {
  await saveAll(stillImported(saved, engine).map(({ entity, record }) => deletion(entity, record.id)));
  useLastImport.setState({ last: undefined });
  showToast('Import undone');
}

/** Saves all of the rows or none. */
export async function saveImport(data: Data, fileName: string, rows: readonly ReadRow[]): Promise<void> {
  const saved = editsToImport(rows, data.engine.list('trips'), newId);
  await data.saveAll(saved);
  const last = { userId: data.userId, fileName, flights: rows.length, saved };
  useLastImport.setState({ last });
  showToast(`Imported ${formatCount(rows.length, 'flight')}`, { label: 'Undo', onPress: () => undoImport(data, last) });
}
