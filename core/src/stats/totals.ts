import { estimateMinutes, type Leg } from '../flights/index.ts';

export type Totals = {
  flights: number;
  /** Unrounded. */
  distanceKm: number;
  minutes: number;
  /** How many flights have no duration, and add an estimate to `minutes`. */
  estimated: number;
  airports: number;
  countries: number;
  airlines: number;
};

/** Adds flights up one at a time, so that the map's replay can read the totals after each. */
export function startTally(): { add: (leg: Leg) => void; totals: () => Totals } {
  const sums = { flights: 0, distanceKm: 0, minutes: 0, estimated: 0 };
  const [airports, countries, airlines] = [new Set<number>(), new Set<string>(), new Set<string>()];
  return {
    add({ flight, from, to, airline }) {
      sums.flights += 1;
      sums.distanceKm += flight.distanceKm;
      sums.minutes += flight.durationMin ?? estimateMinutes(flight.distanceKm);
      if (flight.durationMin === null) sums.estimated += 1;
      airports.add(from.id).add(to.id);
      if (from.country) countries.add(from.country);
      if (to.country) countries.add(to.country);
      if (airline) airlines.add(airline.toLowerCase());
    },
    totals: () => ({ ...sums, airports: airports.size, countries: countries.size, airlines: airlines.size }),
  };
}

export function totalsOf(legs: readonly Leg[]): Totals {
  const tally = startTally();
  legs.forEach(tally.add);
  return tally.totals();
}
