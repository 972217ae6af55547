import { formatNumber } from '../format/index.ts';
import { unreadable } from './entry.ts';

const MOST_MEGABYTES = 20;
const MOST_ROWS = 50_000;

/** Takes a size, so that a file can be refused before its bytes are read. */
export function refuseIfTooLarge(bytes: number): void {
  if (bytes > MOST_MEGABYTES * 1024 * 1024)
    throw unreadable(`Godwit imports files of up to ${MOST_MEGABYTES} MB. Split this one and import each part.`);
}

export function refuseIfTooLong(rows: number): void {
  if (rows > MOST_ROWS)
    throw unreadable(`Godwit imports up to ${formatNumber(MOST_ROWS)} rows from a file. This one has more.`);
}
