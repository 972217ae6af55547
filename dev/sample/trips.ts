// A few of the sample journeys as trips. The rest stay unlinked, for the Trips tab to offer.
import { randomUUID } from 'node:crypto';

import { addDays } from '@godwit/core/calendar';
import { FILE_KINDS } from '@godwit/core/files';
import { PHOTO_SIDES } from '@godwit/core/photos';
import { type AnyRecord, orderAtEnd } from '@godwit/core/records';
import { stampAfter } from '@godwit/core/sync';
import { isDuring } from '@godwit/core/trips';

import type { ApiClient } from '../api-client.ts';
import { uploadFile } from '../upload.ts';
import { DAYS_AGO } from './flights.ts';
import { drawPicture } from './pictures.ts';
import { TRIP_PLANS, type TripPlan } from './trip-plans.ts';

async function seedTrip(api: ApiClient, plan: TripPlan, flights: AnyRecord[], today: string): Promise<void> {
  const { name, country, photos = [] } = plan;
  const dateOf = (day: number): string => addDays(today, day - DAYS_AGO[plan.journey][0]);
  const dates = { startDate: dateOf(0), endDate: dateOf(plan.lastDay) };
  const tripId = plan.colour + randomUUID().slice(1);
  const photoIds = photos.map(() => randomUUID());

  await api.save('trips', { id: tripId, name, ...dates, coverPhotoId: photoIds[0] });
  await api.save(
    'flights',
    ...flights
      .filter(({ date }) => isDuring(dates, String(date)))
      .map((flight) => ({ ...flight, tripId, updatedAt: stampAfter(flight.updatedAt, Date.now()) })),
  );

  for (const [place, { at, days, sights = [] }] of plan.stops.entries()) {
    const [arrive, depart] = days.map(dateOf);
    const stop = { tripId, order: orderAtEnd([], place), city: at[0], lat: at[1], lon: at[2], country, arrive, depart };
    const [{ id: stopId }] = await api.save('stops', stop);
    await api.save(
      'attractions',
      ...sights.map(([sight, day, lat, lon, note], index) => ({
        stopId,
        order: orderAtEnd([], index),
        name: sight,
        day: day === null ? null : dateOf(day),
        lat,
        lon,
        note,
        done: dates.endDate < today,
      })),
    );
  }

  for (const [index, [scene, day, time, lat, lon, caption]] of photos.entries()) {
    const fields = { id: photoIds[index], fileId: randomUUID(), takenAt: `${dateOf(day)}T${time}:00` };
    const [photo] = await api.save('photos', { ...fields, tripId, lat, lon, caption });
    for (const kind of FILE_KINDS)
      await uploadFile(api, 'photos', photo, await drawPicture(scene, PHOTO_SIDES[kind]), kind);
  }
}

/** Call it after the flights have been seeded. */
export async function seedTrips(api: ApiClient, today: string): Promise<void> {
  const flights = await api.list('flights');
  await Promise.all(TRIP_PLANS.map((plan) => seedTrip(api, plan, flights, today)));
}
