import { fold } from '../reference/words.ts';
import { COLUMN_FIELDS } from './columns.ts';
import { type Entry, isOurs } from './entry.ts';

const NOTHING = /^(-+|[–—?]|#?n\/a|nan|none|null|unknown|\(\/?\))$/i;
const BETWEEN_AIRPORTS = / to |->|[-–—→>/]/i;

/** Scripts write "nan" or "NaN" for nothing, but NAN is Nadi, and so is "nan" beside another code in lower case. */
function isNadi(text: string, otherEnd = ''): boolean {
  return text === 'NAN' || (text === 'nan' && /^(?!nan)[a-z]{3}$/.test(otherEnd));
}

/** Clears the ways that people and apps write "nothing", and moves values that are in another's column. */
export function tidy(entry: Entry): Entry {
  if (isOurs(entry)) return entry;
  for (const field of COLUMN_FIELDS) {
    const text = entry[field]?.normalize('NFKC').trim();
    if (text === undefined || field === 'notes') continue;
    const isAirport = (field === 'from' && isNadi(text, entry.to)) || (field === 'to' && isNadi(text, entry.from));
    entry[field] = NOTHING.test(text) && !isAirport ? '' : text.replace(/\s+/g, ' ');
  }
  if (entry.route && !entry.from && !entry.to) {
    const ends = entry.route.split(BETWEEN_AIRPORTS.test(entry.route) ? BETWEEN_AIRPORTS : ' ');
    if (ends.length > 2) entry.leftOut ??= 'This route has more than two airports. Give each flight a row of its own.';
    [entry.from, entry.to] = [ends[0].trim(), ends.slice(1).join('–').trim()];
  }
  if (!entry.seatPosition && /^(window|middle|aisle)$/.test(fold(entry.seat ?? '')))
    [entry.seatPosition, entry.seat] = [entry.seat, ''];
  return entry;
}
