import { localDate } from '../calendar/index.ts';
import { LIMITS } from '../records/index.ts';
import { type Airport, airportById } from '../reference/airports.ts';
import { type Carrier, carrierNamed, carrierOfNumber } from './airlines.ts';
import { airportNamed } from './airports.ts';
import { type DateReader, dateReaderFor } from './dates.ts';
import type { Answers } from './entry.ts';

export type Lookups = {
  dates: DateReader;
  airport: (written: string, date: string) => Airport | undefined;
  carrier: (written: string, flightNumber: string, date: string) => Carrier;
};

/** Reads one file's dates, airports and airlines, given the person's answers. `days` are all of its dates. */
export function lookupsFor(days: readonly string[], { airports = {}, dateOrder }: Answers): Lookups {
  const picked = new Map(Object.entries(airports));
  const unknown = new Set<string>();
  const carriers = new Map<string, Carrier>();
  return {
    dates: dateReaderFor(days, localDate(), dateOrder),
    airport(written, date) {
      const id = picked.get(written);
      if (id) return airportById(id);
      const airport = unknown.has(written) ? undefined : airportNamed(written, date);
      if (!airport) unknown.add(written);
      return airport;
    },
    carrier(written, flightNumber, date) {
      if (written.length > LIMITS.name) return { name: written };
      // Codes change hands by the year, and only the start of a flight number names an airline.
      const key = `${date.slice(0, 4)} ${written || flightNumber.replace(/^(..\D?)\d.*/, '$1#')} ${!written}`;
      const carrier =
        carriers.get(key) ?? (written ? carrierNamed(written, date) : carrierOfNumber(flightNumber, date));
      carriers.set(key, carrier);
      return carrier;
    },
  };
}
