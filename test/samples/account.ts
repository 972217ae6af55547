// The account that every sample holds: each kind of record, with every field filled in somewhere.
import { randomUUID } from 'node:crypto';

import { airlineByCode } from '@godwit/core/reference';

import { uploadFile } from '../../dev/upload.ts';
import { SECRETS, visaPdf } from '../support/documents.ts';
import { flight } from '../support/flights.ts';
import { jpeg } from '../support/jpegs.ts';
import { saveDocumentWithFile } from '../support/stored-files.ts';
import { shareList } from '../support/travellers.ts';

async function saveFlights(ada, tripId) {
  await ada.save(
    'flights',
    flight('2026-02-06 LHR NBO 09:45 21:20', {
      ...{ tripId, airlineId: airlineByCode('BA').id, flightNumber: 'BA65', aircraft: 'Airbus A350-1000' },
      ...{ seat: '22K', seatPosition: 'window', cabin: 'premium', reason: 'leisure', registration: 'G-XWBA' },
      notes: '=Kilimanjaro, "on the left"\nZoë slept 🛫',
    }),
    flight('2019-03-01 IST DEL', { datePrecision: 'month', flightNumber: '6E12', durationMin: 370 }),
    flight('1998-01-01 HKG TPE', { datePrecision: 'year', airlineName: 'Uncle Pat’s Air' }),
    flight('2024-05-05 OSL TOS', { deletedAt: new Date().toISOString() }),
  );
}

async function saveLists(ada, tripId) {
  await ada.save('templates', { name: 'Safari', items: [{ text: 'Hat', category: 'Clothes' }, { text: 'Torch' }] });
  const [{ id: checklistId }] = await ada.save('checklists', { tripId, name: 'Packing' });
  await ada.save('items', { checklistId, order: 1024, text: 'Hat', category: 'Clothes', checked: true });
  const { token } = await shareList(ada, checklistId);
  await ada.call('POST', `/s/${token}/items`, { id: randomUUID(), text: 'Binoculars' });
}

export async function fillAccount(ada) {
  const [photoId, place] = [randomUUID(), { lat: -1.2864, lon: 36.8172 }];
  await ada.save('users', { id: ada.user.id, displayName: 'Ada Lovelace', units: 'mi' });
  const dates = { startDate: '2026-02-06', endDate: '2026-02-17' };
  const [{ id: tripId }] = await ada.save('trips', { name: 'Kenya', ...dates, coverPhotoId: photoId });
  const stay = { arrive: '2026-02-06', depart: '2026-02-09' };
  const [stop] = await ada.save('stops', { tripId, order: 1024, city: 'Nairobi', country: 'KE', ...place, ...stay });
  const visit = { placeId: 'city:184745', day: '2026-02-07', note: 'Go early', done: true };
  await ada.save('attractions', { stopId: stop.id, order: 1536.5, name: 'Giraffe Centre', ...place, ...visit });
  await saveFlights(ada, tripId);
  await saveLists(ada, tripId);

  const taken = { takenAt: '2026-02-07T09:30:00+03:00', caption: 'Breakfast guest' };
  const [photo] = await ada.save('photos', { id: photoId, tripId, fileId: randomUUID(), ...place, ...taken });
  for (const [kind, width] of Object.entries({ thumb: 8, file: 16 }))
    await uploadFile(ada, 'photos', photo, (await jpeg({ width, height: width })).buffer, kind);
  const validity = { provider: 'Republic of Kenya', validFrom: '2026-01-20', validTo: '2026-04-20' };
  await saveDocumentWithFile(ada, await visaPdf(), { tripId, ...SECRETS, ...validity, fileVersion: 1 });
}
