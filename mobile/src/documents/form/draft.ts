import { DOCUMENT_TYPES, documentSchema, type TravelDocument } from '@godwit/core/records';
import { z } from 'zod';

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
