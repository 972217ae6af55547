import { z } from 'zod';

import { calendarDate, datesInOrder, type Envelope, id, notes, optional, text } from './fields.ts';

export const DOCUMENT_TYPES = ['insurance', 'frequentFlyer', 'flightTicket', 'hotel', 'visa', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const documentSchema = z
  .object({
    tripId: optional(id),
    type: z.enum(DOCUMENT_TYPES, 'What kind of document is it?'),
    title: text('What’s this document called?'),
    reference: optional(text()),
    provider: optional(text()),
    validFrom: optional(calendarDate()),
    validTo: optional(calendarDate()),
    notes,
    /** Made on the device, so that a repeated upload replaces the first. */
    fileId: optional(id),
    fileName: optional(text()),
    /** Goes up by one whenever a file is attached, replaced or removed. */
    fileVersion: z.int32().min(0).default(0),
  })
  .check(datesInOrder('validFrom', 'validTo', 'It can’t end before it starts.'));

export type TravelDocument = Envelope &
  z.output<typeof documentSchema> & { filePath: string | null; fileMime: string | null };
