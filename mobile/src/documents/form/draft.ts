import { DOCUMENT_TYPES, documentSchema, type TravelDocument } from '@godwit/core/records';
import { changedFrom } from '@godwit/core/sync';
import { z } from 'zod';

import type { Data } from '@/data/open-data';
import { newId } from '@/device/ids';

import type { Attachment } from './attachments';

export const draftSchema = documentSchema.safeExtend({ attachment: z.custom<Attachment | null>() });

export type Draft = z.input<typeof draftSchema>;
export type CheckedDraft = z.output<typeof draftSchema>;

export function draftOf(document: Partial<TravelDocument>): Draft {
  const { type, tripId, title, reference, provider, validFrom, validTo, notes, fileId, fileName } = document;
  return {
    type: type ?? DOCUMENT_TYPES[0],
    tripId: tripId ?? null,
    title: title ?? '',
    reference: reference ?? '',
    provider: provider ?? '',
    validFrom: validFrom ?? '',
    validTo: validTo ?? '',
    notes: notes ?? '',
    attachment: fileId ? { name: fileName ?? 'Attached file' } : null,
  };
}

export function saveDraft({ engine, files, save }: Data, draft: CheckedDraft, edited?: TravelDocument): Promise<void> {
  // The form has no file fields of its own, so the schema's defaults for them must not reach the record.
  const { attachment, fileId, fileName, fileVersion, ...typed } = draft;
  const record = { ...changedFrom(edited, typed), id: edited?.id ?? newId() };
  const refiled = { ...record, fileVersion: (engine.find('documents', record.id)?.fileVersion ?? 0) + 1 };
  if (attachment?.read)
    return files.save('documents', { ...refiled, fileName: attachment.name }, { file: attachment.read() });
  return save('documents', edited?.fileId && !attachment ? { ...refiled, fileId: null, fileName: null } : record);
}
