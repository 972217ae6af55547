// OpenFlights escapes nothing: a note keeps its quotes, and a comma in an airline or a plane shifts the later columns.
import type { CsvRow } from '../csv.ts';
import type { Cells } from '../entry.ts';

const HEADINGS =
  'date from to flightnumber airline distance duration seat seattype class reason plane registration trip note';
const [AIRLINE, DISTANCE, PLANE, TRIP, NOTE] = [4, 5, 11, 13, 14];
const IDS = ['fromoid', 'tooid', 'airlineoid', 'planeoid'];
const QUOTED_CELL = /(^|,)"[^"]*(?:""[^"]*)*"(?=,|\s*$)/g;
// What a spreadsheet makes of a note with quotes: the first is gone, and the one that closed the note is kept.
const LOST_A_QUOTE = /^[^"]*[^"\s([]"[^]*"$/;

const QUOTES_CHANGED =
  'OpenFlights didn’t escape this note’s quotes, and a spreadsheet has since moved them. Check the note and the aircraft, or import the file as OpenFlights saved it.';
const SHIFTED =
  'A comma that OpenFlights didn’t escape has pushed this row’s values into the wrong columns. Move them back, or import the file as OpenFlights saved it.';

export type Mended = Pick<Cells, 'leftOut' | 'remark'> & { cells: string[] };

const isText = (cell = ''): boolean => !/^[-−(\s]*(\d[\d.,\s]*(e\+\d+)?\)?)?$/i.test(cell.normalize('NFKC'));

/** Puts `extra` more cells back into the one at `place`. */
function rejoin(cells: string[], place: number, extra: number): void {
  if (extra > 0) cells.splice(place, extra + 1, cells.slice(place, place + extra + 1).join(','));
}

/** The airline ends where the distance and the duration begin. */
function rejoinAirline(cells: string[]): void {
  if (!isText(cells[DISTANCE])) return;
  const distance = cells.findIndex((cell, at) => at > AIRLINE && !isText(cell) && /\d:\d/.test(cells[at + 1]));
  rejoin(cells, AIRLINE, distance - DISTANCE);
}

/** A row with bare quotes is still as OpenFlights wrote it, so its note is all that lies between the outer two. */
function mendAsWritten({ text, broken }: CsvRow): Mended | undefined {
  if (!broken && !text.replace(QUOTED_CELL, '').includes('"')) return undefined;
  const [opens, closes] = [text.indexOf(',"'), text.lastIndexOf('",')];
  const cells = text.slice(0, Math.max(opens, 0)).split(',');
  if (cells.length < NOTE || closes <= opens + 1) return undefined;
  rejoinAirline(cells);
  rejoin(cells, PLANE, cells.length - NOTE);
  return { cells: [...cells, text.slice(opens + 2, closes)] };
}

/** Any other row has only its cells to go by. Its note ends where the ids begin. */
function mendCells(row: readonly string[]): Mended {
  const cells = row.slice(0, row.findLastIndex((cell) => cell.trim()) + 1);
  rejoinAirline(cells);
  const ids = cells.slice(-IDS.length);
  const idCount = ids.length - 1 - ids.findLastIndex((cell) => !cell.trim() || isText(cell));
  // Without its ids, a row doesn't show where its note ends.
  if (idCount < IDS.length - 1 || cells.length - idCount <= NOTE) return { cells };
  cells.length -= idCount;

  // Only a quote splits a note, so the note starts by the first quote, and straight after the trip's number.
  const quoted = cells.findIndex((cell, at) => at >= NOTE && cell.includes('"'));
  const trip = cells.findLastIndex((cell, at) => at < (quoted < 0 ? cells.length - 1 : quoted) && !isText(cell));
  rejoin(cells, PLANE, trip - TRIP);
  const wasSplit = cells.length > NOTE + 1;
  rejoin(cells, NOTE, cells.length - NOTE - 1);
  if (quoted < 0 || !(wasSplit || LOST_A_QUOTE.test(cells[NOTE]))) return { cells };
  return { cells: [...cells.slice(0, NOTE), cells[NOTE].replace(/"\s*$/, '')], remark: QUOTES_CHANGED };
}

/** The marks of a shift: a distance under Duration, half a plane under Registration, or an id under no heading. */
function isShifted(cells: readonly string[], keys: readonly string[]): boolean {
  const under = (key: string): string => cells[keys.indexOf(key)] ?? '';
  const isNumber = (cell: string): boolean => /\d/.test(cell) && !isText(cell);
  return (
    (isText(under('distance')) && isNumber(under('duration'))) ||
    (isText(under('trip')) && under('registration').startsWith(' ') && !under('plane').startsWith(' ')) ||
    cells.some((cell, at) => at > keys.findLastIndex(Boolean) && isNumber(cell))
  );
}

/** `keys` are the file's headings. Where its columns have been rearranged, a shifted row can be seen but not mended. */
export function mendOpenFlightsRow(row: CsvRow, keys: readonly string[]): Mended {
  const start = keys.indexOf('date');
  const isAsExported = keys.slice(start).join(' ').trim() === [HEADINGS, ...IDS].join(' ');
  const mended = isAsExported ? (start === 0 && mendAsWritten(row)) || mendCells(row.cells.slice(start)) : undefined;
  const cells = mended ? [...row.cells.slice(0, start), ...mended.cells] : row.cells;
  return { ...mended, cells, ...(isShifted(cells, keys) && { leftOut: SHIFTED }) };
}
