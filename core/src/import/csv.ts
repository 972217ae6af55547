// Splits text into rows that know their lines. A quote that is never closed spoils its own line and no other.
import Papa from 'papaparse';

import { unreadable } from './entry.ts';

// No real row is this long, so a quote that is still open after this much was never meant to be one.
const STRETCH = 64 * 1024;
const MOST_BROKEN_ROWS = 1000;

/** `text` is the row as written. `broken` says that its quotes don't pair up. */
export type CsvRow = { line: number; text: string; cells: string[]; broken: boolean };

function cellsOfLine(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data[0] ?? [];
}

function endOfLine(text: string, from: number): number {
  return text.indexOf('\n', from) + 1 || text.length;
}

/** The rows of a stretch of text, up to the first whose quotes are wrong. */
function soundRows(stretch: string, delimiter: string): Omit<CsvRow, 'line'>[] {
  const rows: Omit<CsvRow, 'line'>[] = [];
  let start = 0;
  Papa.parse<string[]>(stretch, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors, meta: { cursor } }, parser) {
      if (errors.length > 0) parser.abort();
      else if (start < stretch.length) rows.push({ text: stretch.slice(start, cursor), cells, broken: false });
      start = cursor;
    },
  });
  return rows;
}

/** Every row that holds something. Lines must end in `\n`. */
export function* rowsOf(whole: string, delimiter: string): Generator<CsvRow> {
  let [at, line, broken] = [0, 1, 0];
  while (at < whole.length) {
    // Files that were joined have a byte-order mark at each join, which papaparse would skip without counting.
    for (; whole[at] === '\ufeff' || whole[at] === '\n'; at += 1) if (whole[at] === '\n') line += 1;
    const rows = soundRows(whole.slice(at, endOfLine(whole, at + STRETCH)), delimiter);
    if (rows.length === 0) {
      if ((broken += 1) > MOST_BROKEN_ROWS)
        throw unreadable(`Many rows have quotes that don’t pair up, such as line ${line}. Save the file as CSV again.`);
      const text = whole.slice(at, endOfLine(whole, at));
      rows.push({ text, cells: cellsOfLine(text.trimEnd(), delimiter), broken: true });
    }
    for (const row of rows) {
      if (row.cells.some((cell) => cell.trim())) yield { ...row, line };
      at += row.text.length;
      line += row.text.split('\n').length - 1;
    }
  }
}
