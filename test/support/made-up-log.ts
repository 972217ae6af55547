import { clockAt, DAY_MS, MINUTE_MS } from '@godwit/core/calendar';
import { estimateMinutes, timingOf } from '@godwit/core/flights';
import { distanceKm } from '@godwit/core/geo';
import { CABINS, checkRecord, REASONS, SEAT_POSITIONS } from '@godwit/core/records';
import { airlineByCode, airportByCode, allAirports, searchAircraft } from '@godwit/core/reference';

import { seeded } from './random.ts';

const END = Date.parse('2026-12-20');
const YEARS = 25;
const AIRLINES = 'BA U2 LH AF KL IB AA EK QR SQ TK DL UA QF CX JL'.split(' ');

/** A log of any size from a London home: mostly there and back to a few near places, sometimes onward to far ones. */
export function madeUpLog(count, seed = 1) {
  const random = seeded(seed);
  const home = airportByCode('LHR');
  const places = allAirports()
    .filter((airport) => airport.weight >= 40 && distanceKm(airport, home) > 300 && distanceKm(airport, home) < 14_000)
    .sort((a, b) => distanceKm(a, home) / (a.weight - 38) - distanceKm(b, home) / (b.weight - 38));
  const aircraft = searchAircraft('b', 40);
  const gap = (YEARS * 365 * DAY_MS) / count;

  let from = home;
  return Array.from({ length: count }, (_, index) => {
    let to = from !== home && random.next() < 0.75 ? home : from;
    while (to === from || distanceKm(from, to) > 14_000) to = random.pick(places, 4);
    const departure = END - (count - index - random.next() / 2) * gap;
    const leaves = clockAt(departure, from.tz);
    const airline = airlineByCode(random.pick(AIRLINES, 3));
    const record = {
      id: random.id(),
      updatedAt: new Date(END).toISOString(),
      date: leaves.date,
      fromAirportId: from.id,
      toAirportId: to.id,
      depLocal: leaves.time,
      arrLocal: clockAt(departure + estimateMinutes(distanceKm(from, to)) * MINUTE_MS, to.tz).time,
      airlineId: airline.id,
      flightNumber: airline.iata + (1 + ((from.id + 7 * to.id) % 999)),
      seat: `${1 + random.below(40)}${random.pick('ABCDEF')}`,
      seatPosition: random.pick(SEAT_POSITIONS),
      cabin: random.pick(CABINS, 4),
      reason: random.pick(REASONS, 3),
      aircraft: random.pick(aircraft).name,
      notes: random.next() < 0.05 ? 'Late at the gate, early on the ground.' : null,
    };
    from = to;
    // An arrival in the hour that the clocks repeat can read as being before the departure.
    return checkRecord('flights', timingOf(record) === 'impossible' ? { ...record, arrLocal: null } : record);
  });
}
