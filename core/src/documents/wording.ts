import type { DocumentType } from '../records/index.ts';

export type Wording = {
  name: string;
  /** Over a group of them. */
  heading: string;
  reference: string;
  provider: string;
  validFrom: string;
  validTo: string;
  examples: { title: string; reference: string; provider: string };
};

const VALID = { validFrom: 'Valid from', validTo: 'Valid to' };

/** What each kind of document calls its fields. */
export const WORDING: Record<DocumentType, Wording> = {
  insurance: {
    ...VALID,
    name: 'Insurance',
    heading: 'Insurance',
    reference: 'Policy number',
    provider: 'Insurer',
    examples: { title: 'Annual multi-trip', reference: 'TRV-2048-7731', provider: 'Allianz' },
  },
  frequentFlyer: {
    ...VALID,
    name: 'Frequent flyer',
    heading: 'Frequent flyer',
    reference: 'Membership number',
    provider: 'Airline',
    validFrom: 'Member since',
    examples: { title: 'British Airways Club', reference: '4021 8876', provider: 'British Airways' },
  },
  flightTicket: {
    ...VALID,
    name: 'Flight ticket',
    heading: 'Flight tickets',
    reference: 'Booking reference',
    provider: 'Airline',
    examples: { title: 'London to Nairobi', reference: 'K7QX2M', provider: 'Kenya Airways' },
  },
  hotel: {
    name: 'Hotel',
    heading: 'Hotels',
    reference: 'Confirmation number',
    provider: 'Booked with',
    validFrom: 'Check-in',
    validTo: 'Check-out',
    examples: { title: 'Mara River Camp', reference: '88213640', provider: 'Booking.com' },
  },
  visa: {
    ...VALID,
    name: 'Visa',
    heading: 'Visas',
    reference: 'Visa number',
    provider: 'Issued by',
    examples: { title: 'Kenya eTA', reference: 'KE-5520-1187', provider: 'Republic of Kenya' },
  },
  other: {
    ...VALID,
    name: 'Other',
    heading: 'Other',
    reference: 'Reference number',
    provider: 'Issued by',
    examples: { title: 'Passport', reference: '533401372', provider: 'HM Passport Office' },
  },
};
