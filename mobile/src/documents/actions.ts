import type { DocumentType, TravelDocument } from '@godwit/core/records';
import { router } from 'expo-router';

import { askToConfirm } from '@/components/questions';
import { showToast } from '@/components/toast';
import type { Data } from '@/data/open-data';

export function addDocument(type?: DocumentType): void {
  router.push({ pathname: '/documents/edit', params: type && { type } });
}

export function editDocument({ id }: TravelDocument): void {
  router.push({ pathname: '/documents/edit', params: { id } });
}

/** Asks first. Resolves to whether the document was deleted. */
export async function deleteDocument({ remove }: Data, { id, title, fileId }: TravelDocument): Promise<boolean> {
  const detail = `“${title}” ${fileId ? 'and its file are' : 'is'} removed from all your devices. This can’t be undone.`;
  if (
    !(await askToConfirm({ title: 'Delete this document?', detail, confirm: 'Delete document', cancel: 'Keep it' }))
  ) {
    return false;
  }
  await remove('documents', id);
  showToast('Document deleted');
  return true;
}
