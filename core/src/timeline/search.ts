import { MONTHS } from '../calendar/index.ts';
import type { Leg, Log } from '../flights/index.ts';
import type { Trip } from '../records/index.ts';
import { countryName } from '../reference/countries.ts';
import { searchKey, wordsOf } from '../reference/words.ts';

// Shorter than this, "bus" and "mar" are more likely codes than the start of "business" or "March".
const SHORTEST_START = 4;

const COUNTRY_NICKNAMES: Record<string, string | undefined> = {
  AE: 'uae',
  GB: 'uk gb great britain',
  NL: 'holland',
  NZ: 'nz',
  US: 'us usa america',
};

/** A typed word may start any of the `names`. It finds one of the `kinds` only when it is long, or whole. */
type Keys = { names: string; kinds: string };

const legKeys = new WeakMap<Leg, Keys>();
const nameKeys = new WeakMap<object, string>();

function keyOf(owner: object, words: () => (string | null)[]): string {
  let key = nameKeys.get(owner);
  if (key === undefined) nameKeys.set(owner, (key = searchKey(...words())));
  return key;
}

function keysOf(leg: Leg): Keys {
  let keys = legKeys.get(leg);
  if (keys) return keys;
  const { flight, from, to, airline, year } = leg;
  const { flightNumber, aircraft, seat, registration, notes, cabin, seatPosition, reason } = flight;
  const airports = [from, to].map((end) =>
    keyOf(end, () => [end.iata, end.icao, end.name, end.city, countryName(end.country)]),
  );
  // "117" finds BA117, "ba 117" too, and "320" the A320.
  const numbers = `${flightNumber ?? ''} ${aircraft ?? ''}`.replace(/[a-z]/gi, ' ');
  const own = searchKey(airline, flightNumber, flightNumber?.slice(2), aircraft, numbers, seat, registration, notes);
  const month = flight.datePrecision === 'year' ? '' : MONTHS[Number(flight.date.slice(5, 7)) - 1];
  const nicknames = [COUNTRY_NICKNAMES[from.country], COUNTRY_NICKNAMES[to.country]];
  const kinds = [year, month, cabin && `${cabin} class`, seatPosition, reason, ...nicknames];
  legKeys.set(leg, (keys = { names: airports.join('') + own, kinds: ` ${kinds.join(' ')} ` }));
  return keys;
}

/** Builds the search keys. A screen calls this as its search box opens, so that the first key press doesn't wait. */
export function prepareSearch({ legs }: Log): void {
  for (const leg of legs) keysOf(leg);
}

/** A test of whether every typed word says something about a flight or its trip. */
export function flightMatcher(typed: string, trips: readonly Trip[]): (leg: Leg) => boolean {
  // As a row spells its route: "London to Tokyo", or "LHR → HND".
  const words = wordsOf(typed.replace(/\sto(?=\s|$)|[→⇄]/gi, ' ')).map((word) => {
    const start = ` ${word}`;
    const named = trips.filter((trip) => keyOf(trip, () => [trip.name]).includes(start));
    return {
      start,
      kind: word.length < SHORTEST_START ? `${start} ` : start,
      tripIds: new Set<string | null>(named.map(({ id }) => id)),
    };
  });
  return (leg) =>
    words.every(({ start, kind, tripIds }) => {
      const { names, kinds } = keysOf(leg);
      return names.includes(start) || kinds.includes(kind) || tripIds.has(leg.flight.tripId);
    });
}
