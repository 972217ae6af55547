import { fold } from '../reference/words.ts';

/** What a spreadsheet's column can hold. */
export const COLUMN_LABELS = {
  date: 'Date',
  from: 'From',
  to: 'To',
  route: 'Route, as LHR–JFK',
  airline: 'Airline',
  flightNumber: 'Flight number',
  departs: 'Departs',
  arrives: 'Arrives',
  duration: 'Duration',
  seat: 'Seat',
  seatPosition: 'Seat position',
  cabin: 'Class',
  reason: 'Reason',
  aircraft: 'Aircraft',
  registration: 'Registration',
  notes: 'Notes',
} as const;
export type ColumnField = keyof typeof COLUMN_LABELS;
export const COLUMN_FIELDS = Object.keys(COLUMN_LABELS) as ColumnField[];

/** The place of each field's column, from 0. */
export type Columns = Partial<Record<ColumnField, number>>;

const combined = (starts: string, ends: string): string[] =>
  ends.split(' ').flatMap((end) => starts.split(' ').map((start) => start + end));

// "Departure" alone heads an airport in one spreadsheet and a time in the next, so it is the last choice for both.
const airportHeadings = (plain: string, vague: string): string[] => [
  ...combined(`${plain} ${vague}`, 'iata iatacode airportcode airportiata code icao airport'),
  ...combined(plain, ''),
  ...combined(`${plain} ${vague}`, 'city'),
  ...combined(vague, ''),
];
const timeHeadings = (words: string, short: string): string[] => [
  ...combined(words, 'time timelocal localtime local datetime timeutc utc'),
  ...combined(`${short} ${words}`, ''),
];

/** The headings that each field goes by, the likeliest first. */
const HEADINGS: Record<ColumnField, string[]> = {
  date: [
    ...combined(' flight departure dep depart travel', 'date'),
    ...combined('dateofflight dateoftravel dateflown when datum fecha data year day', ''),
  ],
  from: airportHeadings('from origin orig source von', 'departure depart departing dep'),
  to: airportHeadings('to destination dest nach', 'arrival arrive arriving arr'),
  route: ['route', 'routing', 'sector'],
  airline: ['airline', 'airlinename', 'carrier', 'operator', 'airlinecode'],
  flightNumber: [...combined('flight flt', 'number no num nr code '), 'flightnumbers'],
  departs: [...timeHeadings('departure departs depart dep takeoff', 'std scheduleddeparture'), 'time'],
  arrives: timeHeadings('arrival arrives arrive arr landing', 'sta scheduledarrival'),
  duration: [...combined('duration', ' min minutes hours'), 'flightduration', 'flighttime', 'blocktime', 'hours'],
  seat: ['seatnumber', 'seatno', 'seat'],
  seatPosition: ['seatposition', 'seattype'],
  cabin: ['cabin', ...combined(' cabin flight seat ticket travel', 'class')],
  reason: combined(' flight travel trip', 'reason purpose'),
  aircraft: [...combined('aircraft plane airplane', ' type typename model'), 'equipment'],
  registration: ['registration', 'reg', 'aircraftreg', 'aircraftregistration', 'tailnumber', 'tailno', 'tail'],
  notes: ['notes', 'note', 'comments', 'comment', 'remarks'],
};

/** A heading without its case, spaces and punctuation. */
export function headingKey(heading: string): string {
  return fold(heading.normalize('NFKC')).replace(/ /g, '');
}

/** Matches columns to fields by their headings. A remark in brackets, as in "From (IATA)", needn't be part of the match. */
export function matchColumns(headings: readonly string[]): Columns {
  const spellings = [headings.map(headingKey), headings.map((heading) => headingKey(heading.split(/[([]/)[0]))];
  const columns: Columns = {};
  const taken = new Set([-1]);
  for (const field of COLUMN_FIELDS) {
    const place = HEADINGS[field]
      .flatMap((name) => spellings.map((keys) => keys.findIndex((key, at) => key === name && !taken.has(at))))
      .find((found) => !taken.has(found));
    if (place !== undefined) taken.add((columns[field] = place));
  }
  return columns;
}

/** A departure time may carry the date, and one column may hold both airports. */
export function hasDateAndAirports(columns: Columns): boolean {
  const has = (field: ColumnField): boolean => columns[field] !== undefined;
  return (has('date') || has('departs')) && ((has('from') && has('to')) || has('route'));
}

/** The columns once one of them is given to a field, or to none. */
export function withColumn(columns: Columns, place: number, field: ColumnField | undefined): Columns {
  const others = Object.entries(columns).filter(([, own]) => own !== place);
  return Object.fromEntries(field ? [...others, [field, place]] : others);
}
