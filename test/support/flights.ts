import { randomUUID } from 'node:crypto';

import { checkRecord } from '@godwit/core/records';
import { airportByCode } from '@godwit/core/reference';

/** A whole flight record: `flight('2026-10-12 LHR JFK 08:25 11:20', { seat: '22K' })`. The times are optional. */
export function flight(line, fields = {}) {
  const [date, from, to, depLocal, arrLocal] = line.split(' ');
  const [fromAirportId, toAirportId] = [from, to].map((code) => airportByCode(code, date).id);
  return checkRecord('flights', {
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    date,
    fromAirportId,
    toAirportId,
    depLocal,
    arrLocal,
    ...fields,
  });
}
