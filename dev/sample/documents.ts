import { randomUUID } from 'node:crypto';

import { addDays } from '@godwit/core/calendar';
import { WORDING } from '@godwit/core/documents';
import { formatDate } from '@godwit/core/format';
import type { TravelDocument, Trip } from '@godwit/core/records';

import type { ApiClient } from '../api-client.ts';
import { uploadFile } from '../upload.ts';
import { drawPdf, drawPhoto, type Paper } from './papers.ts';

type Sample = Pick<TravelDocument, 'type' | 'title'> &
  Partial<TravelDocument> & { reference: string; provider: string; paper?: Pick<Paper, 'heading' | 'colour' | 'more'> };

function samples(today: string, safari: Trip | undefined): Sample[] {
  const day = (offset: number): string => addDays(today, offset);
  const away = { tripId: safari?.id, validFrom: safari?.startDate ?? day(30), validTo: safari?.endDate ?? day(41) };
  return [
    {
      type: 'insurance',
      title: 'Annual multi-trip',
      reference: 'TRV-2048-7731',
      provider: 'Harbour Mutual',
      validFrom: day(-128),
      validTo: day(236),
      notes: 'Emergency line: +44 20 7946 0123\nThe excess is £75 a claim.',
      fileName: 'Policy schedule.pdf',
      paper: { heading: 'Policy schedule', colour: [0.12, 0.48, 0.48], more: ['What is covered', 'How to claim'] },
    },
    {
      type: 'insurance',
      title: 'Winter sports cover',
      reference: 'SKI-5519-0042',
      provider: 'Harbour Mutual',
      validFrom: day(-400),
      validTo: day(-252),
      fileName: 'Winter sports.pdf',
      paper: { heading: 'Winter sports cover', colour: [0.29, 0.33, 0.38] },
    },
    {
      type: 'frequentFlyer',
      title: 'British Airways Club',
      reference: '4021 8876',
      provider: 'British Airways',
      validFrom: day(-3300),
      notes: 'Silver. Lounge access with one guest.',
    },
    { type: 'frequentFlyer', title: 'JAL Mileage Bank', reference: '310 552 904', provider: 'Japan Airlines' },
    {
      ...away,
      type: 'flightTicket',
      title: 'London to Nairobi',
      reference: 'K7QX2M',
      provider: 'Kenya Airways',
      fileName: 'E-ticket.pdf',
      paper: { heading: 'Electronic ticket', colour: [0.61, 0.23, 0.19], more: ['Fare and baggage'] },
    },
    {
      ...away,
      type: 'hotel',
      title: 'Mara River Camp',
      reference: '88213640',
      provider: 'Savannah Stays',
      fileName: 'Confirmation.pdf',
      paper: { heading: 'Booking confirmed', colour: [0.31, 0.48, 0.23] },
    },
    {
      type: 'visa',
      title: 'US ESTA',
      reference: '7F2K91X4T8B3M6Q0',
      provider: 'US Customs and Border Protection',
      validFrom: day(-711),
      validTo: day(19),
    },
    {
      ...away,
      validTo: day(120),
      type: 'visa',
      title: 'Kenya eTA',
      reference: 'KE-5520-1187',
      provider: 'Republic of Kenya',
      fileName: 'Kenya eTA.jpg',
      paper: { heading: 'Travel authorisation', colour: [0.2, 0.38, 0.2] },
    },
  ];
}

export async function seedDocuments(api: ApiClient, today: string): Promise<void> {
  const safari = (await api.list('trips')).find(({ name }) => name === 'Kenya safari') as Trip | undefined;
  for (const { paper, ...fields } of samples(today, safari)) {
    const [document] = await api.save('documents', { ...fields, fileId: paper && randomUUID() });
    if (!paper) continue;
    const words = WORDING[fields.type];
    const facts = {
      Name: 'Sam Traveller',
      [words.reference]: fields.reference,
      [words.validFrom]: formatDate(fields.validFrom ?? today),
      [words.validTo]: formatDate(fields.validTo ?? today),
    };
    const draw = fields.fileName?.endsWith('.pdf') ? drawPdf : drawPhoto;
    await uploadFile(api, 'documents', document, await draw({ ...paper, issuer: fields.provider, facts }));
  }
}
