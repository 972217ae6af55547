import { z } from 'zod';

import {
  calendarDate,
  datesInOrder,
  type Envelope,
  id,
  latitude,
  longitude,
  notes,
  optional,
  order,
  text,
} from './fields.ts';

export const tripSchema = z
  .object({
    name: text('What’s this trip called?'),
    startDate: calendarDate('When does it start?'),
    endDate: calendarDate('When does it end?'),
    coverPhotoId: optional(id),
  })
  .check(datesInOrder('startDate', 'endDate', 'A trip can’t end before it starts.'));

export const stopSchema = z
  .object({
    tripId: id,
    order,
    city: text('Where are you stopping?'),
    country: optional(text()),
    lat: latitude,
    lon: longitude,
    arrive: optional(calendarDate()),
    depart: optional(calendarDate()),
  })
  .check(datesInOrder('arrive', 'depart', 'You can’t leave before you arrive.'));

export const attractionSchema = z.object({
  stopId: id,
  order,
  name: text('What do you want to see or do?'),
  placeId: optional(text()),
  lat: optional(latitude),
  lon: optional(longitude),
  day: optional(calendarDate()),
  note: notes,
  done: z.boolean().default(false),
});

export type Trip = Envelope & z.output<typeof tripSchema>;
export type Stop = Envelope & z.output<typeof stopSchema>;
export type Attraction = Envelope & z.output<typeof attractionSchema>;
