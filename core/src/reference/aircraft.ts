import rows from './data/aircraft.json' with { type: 'json' };
import { wordsOf } from './words.ts';

export type AircraftType = { icao: string; name: string };

const types = rows.map(([icao, name]): AircraftType => ({ icao, name }));

export function aircraftByCode(code: string): AircraftType | undefined {
  return types.find(({ icao }) => icao === code.trim().toUpperCase());
}

/** Words match anywhere, because people type "320" for the A320. */
export function searchAircraft(typed: string, limit = 5): AircraftType[] {
  const words = wordsOf(typed);
  if (words.length === 0) return [];
  return types
    .filter(({ icao, name }) => words.every((word) => `${name} ${icao}`.toLowerCase().includes(word)))
    .slice(0, limit);
}
