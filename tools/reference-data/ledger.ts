// Flights store airport ids, so an id never vanishes and never changes its meaning.
import { readFileSync, writeFileSync } from 'node:fs';

import { distanceKm, type Point } from '../../core/src/geo/index.ts';
import type { AirportRow } from '../../core/src/reference/rows.ts';

const FILE = new URL('ledger.json', import.meta.url);
const LAST_UPSTREAM_ID = 9_000_000;
const SAME_SITE_KM = 3;
const MAX_MOVE_KM = 10;

type Source = Point & { key: string; iata: string };
type Ledger = { idOf: (source: Source) => number; save: () => void };

const positionOf = (row: AirportRow): Point => ({ lat: row[6], lon: row[7] });

/** An OurAirports row has its own id unless the ledger, which only grows, gives it another. */
export function openLedger(previous: AirportRow[]): Ledger {
  const ids = JSON.parse(readFileSync(FILE, 'utf8')) as Record<string, number>;
  const released = new Set(previous.map((row) => row[0]));
  return {
    idOf(source) {
      if (ids[source.key]) return ids[source.key];
      const upstream = Number(/^ourairports:(\d+)$/.exec(source.key)?.[1]);
      if (released.has(upstream)) return upstream;
      const sameSite = previous.find(
        (row) => row[1] === source.iata && distanceKm(positionOf(row), source) < SAME_SITE_KM,
      );
      if (!sameSite && previous.length > 0) console.log(`New, to review: ${source.iata} (${source.key})`);
      if (upstream && !sameSite) return upstream;
      ids[source.key] = sameSite?.[0] ?? Math.max(LAST_UPSTREAM_ID, ...Object.values(ids)) + 1;
      return ids[source.key];
    },
    save: () => writeFileSync(FILE, `${JSON.stringify(ids, null, 2)}\n`),
  };
}

/** Keeps the rows that their source dropped, and refuses an id that now means another place. */
export function carryOver(previous: AirportRow[], built: AirportRow[]): AirportRow[] {
  const rows = new Map(built.map((row) => [row[0], row]));
  if (rows.size < built.length) throw new Error('Two airports were given one id.');
  for (const old of previous) {
    const row = rows.get(old[0]) ?? old;
    if (row[5] !== old[5] || distanceKm(positionOf(row), positionOf(old)) > MAX_MOVE_KM) {
      throw new Error(`Airport ${old[0]} (${old[3]}) moved or changed country.`);
    }
    rows.set(old[0], row);
  }
  return [...rows.values()];
}
