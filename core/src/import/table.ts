// Finds the header of a CSV file, and reads its rows by the app's layout or by the columns' names.
import { type ColumnField, type Columns, hasDateAndAirports, headingKey, matchColumns } from './columns.ts';
import { type CsvRow, rowsOf } from './csv.ts';
import { shortened } from './details.ts';
import { CANCELLED, type Entry, type Source, unreadable } from './entry.ts';
import { layoutOf } from './formats/layouts.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const OPENING = { characters: 32 * 1024, lines: 100 };
const MOST_COLUMNS = 200;
const LONGEST_SAMPLE = 32;
const YES = /^(true|yes|y|x|1|cancel+ed)$/i;
const LIKE_A_DATE = /^\s*(\d{1,4}[-/. ]\w{1,9}[-/. ]\d{1,4})\b/;

type Header = { delimiter: string; line: number; headings: string[]; below: CsvRow[] };

const filledIn = ({ cells }: CsvRow): number => cells.filter((cell) => cell.trim()).length;

/** The row that names the most fields, whichever separator that takes. Failing that, the first of the fullest rows. */
function findHeader(text: string): Header {
  const opening = text.slice(0, OPENING.characters).split('\n', OPENING.lines).join('\n');
  const [best] = DELIMITERS.flatMap((delimiter) => {
    const rows = [...rowsOf(opening, delimiter)].filter((row) => filledIn(row) > 1 && filledIn(row) <= MOST_COLUMNS);
    return rows.map((row, index) => {
      const cells = row.cells.slice(0, MOST_COLUMNS);
      const named = Object.keys(matchColumns(cells)).length;
      return { delimiter, cells, rows: rows.slice(index), named: named > 1 ? named : 0 };
    });
  }).sort((a, b) => b.named - a.named || b.rows.length * b.cells.length - a.rows.length * a.cells.length);
  if (!best) throw unreadable('This doesn’t look like a flight log. It needs columns for a date and two airports.');

  const { delimiter, cells, rows, named } = best;
  return named === 0 && cells.some((cell) => LIKE_A_DATE.test(cell))
    ? { delimiter, line: rows[0].line - 1, headings: cells.map(() => ''), below: rows }
    : { delimiter, line: rows[0].line, headings: cells.map((cell) => cell.trim()), below: rows.slice(1) };
}

export function readTable(text: string, chosen: Columns | undefined): Source {
  const { delimiter, line, headings, below } = findHeader(text);
  const keys = headings.map(headingKey);
  const places = new Map(keys.map((key) => [key, keys.indexOf(key)]));
  const layout = layoutOf((key) => places.has(key));
  const columns = (layout.format === 'spreadsheet' && chosen) || matchColumns(headings);
  const fields = Object.entries(columns) as [ColumnField, number][];

  function entryOf(row: CsvRow): Entry {
    const { cells, ...doubts } = layout.mend?.(row, keys) ?? { cells: row.cells };
    const cell = (key: string): string => cells[places.get(key) ?? -1]?.trim() ?? '';
    const entry: Entry = { line: row.line, ...doubts };
    for (const [field, place] of fields) entry[field] = cells[place]?.trim();
    // Either a column with no heading, or the rest of a last cell that has the separator in it.
    const spilt = cells.slice(headings.length).filter((extra) => extra.trim());
    if (spilt.length > 0) entry.notes = [entry.notes, ...spilt].filter(Boolean).join(delimiter);
    if (YES.test(cell('canceled') || cell('cancelled')) || /^cancel/i.test(cell('status'))) entry.leftOut = CANCELLED;
    return Object.assign(
      entry,
      layout.read(entry, cell, (field) => keys[columns[field] ?? -1] ?? ''),
    );
  }

  function* entries(): Generator<Entry> {
    for (const row of rowsOf(text, delimiter)) {
      const repeatsHeader = keys.every((key, place) => key === headingKey(row.cells[place] ?? ''));
      if (row.line > line && !repeatsHeader) yield entryOf(row);
    }
  }

  if (layout.format !== 'spreadsheet') return { format: layout.format, entries: entries() };
  const samples = headings.map((_, place) =>
    shortened(below.map(({ cells }) => cells[place]?.trim()).find(Boolean) ?? '', LONGEST_SAMPLE),
  );
  const table = { line: Math.max(line, 1), headings, samples, columns, complete: hasDateAndAirports(columns) };
  return { format: layout.format, entries: entries(), table };
}
