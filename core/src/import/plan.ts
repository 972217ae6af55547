// Compares a file's flights with the log. Each logged flight accounts for one row at most, and rows never match each other.
import { addDays } from '../calendar/index.ts';
import { childrenOf, type Flight, type FlightFields, type Trip } from '../records/index.ts';
import type { Edit, View } from '../sync/index.ts';
import type { ImportedTrip, ReadRow } from './flight.ts';

/** A row that is probably a logged flight which another app dated or placed differently. */
export type NearMatch = { row: ReadRow; logged: Flight };
export type ImportPlan = { fresh: ReadRow[]; logged: ReadRow[]; near: NearMatch[] };

type Key = (flight: FlightFields, date: string) => string;

/** Apps differ over a number's prefix and its leading zeros. */
const digitsOf = ({ flightNumber }: FlightFields): string =>
  flightNumber?.replace(/^([A-Z]{2,3}|[A-Z]\d(?=\d)|\d[A-Z])?0*/, '') ?? '';

const sameRoute: Key = (flight, date) => `${date} ${flight.fromAirportId} ${flight.toAirportId}`;
/** The surest first, so that where a route was flown twice in a day each row finds its own flight. */
const SAME_FLIGHT: Key[] = [
  (flight, date) => `${sameRoute(flight, date)} ${digitsOf(flight)} ${flight.depLocal}`,
  (flight, date) => digitsOf(flight) && `${sameRoute(flight, date)} ${digitsOf(flight)}`,
  (flight, date) => (flight.depLocal ? `${sameRoute(flight, date)} ${flight.depLocal.slice(0, 2)}` : ''),
  sameRoute,
];
const sameNumberAt =
  (end: 'fromAirportId' | 'toAirportId'): Key =>
  (flight, date) =>
    flight.flightNumber && !flight.datePrecision ? `${date} ${flight.flightNumber} ${flight[end]}` : '';

export function planImport(rows: readonly ReadRow[], log: readonly Flight[]): ImportPlan {
  const [waiting, free] = [new Set(rows), new Set(log)];

  /** Pairs off the rows and flights that share a key, `days` apart. An empty key matches nothing. */
  function pairOff(keyOf: Key, days = 0): NearMatch[] {
    if (free.size === 0 || waiting.size === 0) return [];
    const byKey = new Map<string, Flight[]>();
    for (const flight of free) {
      const key = keyOf(flight, flight.date);
      if (key && !byKey.get(key)?.push(flight)) byKey.set(key, [flight]);
    }
    return [...waiting].flatMap((row) => {
      const { flight } = row;
      const candidates = byKey.get(keyOf(flight, days ? addDays(flight.date, days) : flight.date));
      const logged = candidates?.at(-1);
      // A day apart, two different numbers are two flights.
      if (!logged || (days !== 0 && digitsOf(flight) && digitsOf(logged) && digitsOf(flight) !== digitsOf(logged)))
        return [];
      candidates?.pop();
      waiting.delete(row);
      free.delete(logged);
      return { row, logged };
    });
  }

  const logged = SAME_FLIGHT.flatMap((key) => pairOff(key)).map(({ row }) => row);
  const near = [
    pairOff(sameNumberAt('fromAirportId')),
    pairOff(sameNumberAt('toAirportId')),
    pairOff(sameRoute, -1),
    pairOff(sameRoute, 1),
  ].flat();
  return { fresh: [...waiting], logged, near: near.sort((a, b) => a.row.line - b.row.line) };
}

/** What to save for these rows. A trip with the same name and start as one of `trips` is that trip. */
export function editsToImport(rows: readonly ReadRow[], trips: readonly Trip[], newId: () => string): Edit[] {
  const keyOf = ({ name, startDate }: ImportedTrip): string => `${startDate} ${name.toLowerCase()}`;
  const tripIds = new Map(trips.map((trip) => [keyOf(trip), trip.id]));
  const newTrips: Edit[] = [];
  function idOf(trip: ImportedTrip): string {
    let id = tripIds.get(keyOf(trip));
    if (!id) {
      tripIds.set(keyOf(trip), (id = newId()));
      newTrips.push({ entity: 'trips', record: { ...trip, id } });
    }
    return id;
  }
  const flights = rows.map(({ flight, trip }): Edit => ({
    entity: 'flights',
    record: { ...flight, id: newId(), tripId: trip ? idOf(trip) : null },
  }));
  return [...newTrips, ...flights];
}

/** What Undo removes of an import. A trip stays if anything else has been put in it since. */
export function stillImported(saved: readonly Edit[], { find, list }: Pick<View, 'find' | 'list'>): Edit[] {
  const imported = new Set(saved.map(({ record }) => record.id));
  const added = childrenOf('trips').flatMap(({ entity }) => list(entity).filter(({ id }) => !imported.has(id)));
  const inUse = new Set(added.map((record) => ('tripId' in record ? record.tripId : null)));
  return saved.filter(({ entity, record: { id } }) => find(entity, id) && !inUse.has(id)).reverse();
}
