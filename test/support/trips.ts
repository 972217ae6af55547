import { randomUUID } from 'node:crypto';

import { checkRecord } from '@godwit/core/records';

export const CITIES = {
  Tokyo: { lat: 35.6895, lon: 139.6917 },
  Kyoto: { lat: 35.0211, lon: 135.7538 },
  Hiroshima: { lat: 34.3963, lon: 132.4594 },
  'New York': { lat: 40.7143, lon: -74.006 },
  'San Francisco': { lat: 37.7749, lon: -122.4194 },
  'Buenos Aires': { lat: -34.6037, lon: -58.3816 },
  Sydney: { lat: -33.8679, lon: 151.2073 },
};

let places = 0;

const whole = (entity, fields) =>
  checkRecord(entity, { id: randomUUID(), updatedAt: new Date().toISOString(), ...fields });

export const trip = (name = 'Autumn in Japan', startDate = '2026-11-09', endDate = '2026-11-23') =>
  whole('trips', { name, startDate, endDate });

// Stops and attractions stand in the order that they are made in.
export const stop = ({ id }, city, arrive, depart) =>
  whole('stops', { tripId: id, order: ++places, city, ...CITIES[city], arrive, depart });

export const attraction = ({ id }, name, fields) =>
  whole('attractions', { stopId: id, order: ++places, name, ...fields });

export const photo = (inTrip, city, fields) =>
  whole('photos', { tripId: inTrip?.id, fileId: randomUUID(), ...CITIES[city], ...fields });
