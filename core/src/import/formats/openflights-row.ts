import type { CsvRow } from '../csv.ts';

const WIDTH = 19;
const [AIRLINE, PLANE, NOTE] = [4, 11, 14];

/** Puts `extra` more cells back into the one at `place`. */
function rejoin(cells: string[], place: number, extra: number): void {
  if (extra > 0) cells.splice(place, extra + 1, cells.slice(place, place + extra + 1).join(','));
}

/** OpenFlights escapes nothing: a note keeps its quotes, and a comma in an airline or a plane shifts the later columns. */
export function mendOpenFlightsRow({ text, cells, broken }: CsvRow, width: number): string[] | undefined {
  const [opens, closes] = [text.indexOf(',"'), text.lastIndexOf('",')];
  if (width !== WIDTH || opens < 0 || closes <= opens + 1) return undefined;
  const before = text.slice(0, opens).split(',');
  if (before.length < NOTE || (before.length === NOTE && !broken && cells.length <= WIDTH)) return undefined;

  // The airline ends where the distance and the duration begin.
  const distance = before.findIndex((cell, at) => at > AIRLINE && /^\d+$/.test(cell) && /:/.test(before[at + 1]));
  rejoin(before, AIRLINE, distance - AIRLINE - 1);
  rejoin(before, PLANE, before.length - NOTE);
  return [...before, text.slice(opens + 2, closes)];
}
