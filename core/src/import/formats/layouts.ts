// The CSV layouts. Columns are matched by name first, so each layout says only where its app differs from plain words.
import { CSV_COLUMNS, unescapeFormula } from '../../export/csv.ts';
import { aircraftByCode } from '../../reference/aircraft.ts';
import { type ColumnField, headingKey } from '../columns.ts';
import type { CsvRow } from '../csv.ts';
import { type Cells, decoded, type Format, joinLines, NOT_YOURS, timesFrom, unreadable } from '../entry.ts';
import { type Mended, mendOpenFlightsRow } from './openflights-row.ts';

type Layout = {
  format: Format;
  /** Gives the cells of a row that its app wrote wrongly. */
  mend?: (row: CsvRow, headings: readonly string[]) => Mended;
  /** What to change in the cells that were matched by name. Headings are spelt as `headingKey` gives them. */
  read: (matched: Cells, cell: (heading: string) => string, headingOf: (field: ColumnField) => string) => Cells;
};
/** `marks` are headings that mark the app, and `least` how many of them a file must still have. */
type AppLayout = Layout & { marks: string[]; least: number };

const SEAT_LETTERS = { W: 'window', M: 'middle', A: 'aisle' };
const REASON_LETTERS = { B: 'work', L: 'leisure', C: 'crew', O: 'other' };
const CABIN_LETTERS = { Y: 'economy', E: 'economy', P: 'premium', C: 'business', B: 'business', F: 'first' };

const OUR_COLUMNS = Object.entries(CSV_COLUMNS).map(([field, [heading]]) => [field, headingKey(heading)]);

const godwit: AppLayout = {
  format: 'godwit',
  marks: ['godwitfromid', 'godwittoid', 'fromname', 'durationmin', 'tripstart'],
  least: 3,
  read: (matched, cell) =>
    Object.fromEntries(
      OUR_COLUMNS.map(([field, key]) => [field, unescapeFormula(matched[field as keyof Cells] ?? cell(key))]),
    ),
};

const myFlightradar24: AppLayout = {
  format: 'myflightradar24',
  marks: ['deptime', 'arrtime', 'flightclass', 'flightreason', 'depid'],
  least: 3,
  read({ aircraft = '', seatPosition, cabin, reason }) {
    const [type = '', code = ''] = /\((\w{0,4})\)$/.exec(aircraft) ?? [];
    return {
      aircraft: aircraft.slice(0, aircraft.length - type.length).trim() || (aircraftByCode(code)?.name ?? code),
      seatPosition: decoded(seatPosition, { 0: '', 1: 'window', 2: 'middle', 3: 'aisle' }),
      cabin: decoded(cabin, { 0: '', 1: 'economy', 2: 'business', 3: 'first', 4: 'premium', 5: 'private' }),
      reason: decoded(reason, { 0: '', 1: 'leisure', 2: 'work', 3: 'crew', 4: 'other' }),
    };
  },
};

const flighty: AppLayout = {
  format: 'flighty',
  marks: ['gatedeparturescheduled', 'gatedepartureactual'],
  least: 1,
  read({ notes }, cell) {
    const [to, divertedTo] = [cell('to').toUpperCase(), cell('divertedto').toUpperCase()];
    const diverted = divertedTo !== '' && divertedTo !== to;
    const times = timesFrom(
      [cell('gatedepartureactual'), cell('gatearrivalactual')],
      // The scheduled arrival was at an airport that a diverted flight never reached.
      [cell('gatedeparturescheduled'), diverted ? '' : cell('gatearrivalscheduled')],
    );
    const isPlaceholder = !times.arrives && /[T ]0?0:00(:00)?$/i.test(times.departs ?? '');
    return {
      ...(!isPlaceholder && times),
      ...(diverted && { to: divertedTo, notes: joinLines(notes, `Diverted on the way to ${to}.`) }),
    };
  },
};

const openFlights: AppLayout = {
  format: 'openflights',
  marks: ['flightnumber', 'seattype', 'plane', 'fromoid', 'tooid'],
  least: 3,
  mend: mendOpenFlightsRow,
  read: ({ date, seatPosition, cabin, reason }) => ({
    seatPosition: decoded(seatPosition, SEAT_LETTERS),
    cabin: decoded(cabin, CABIN_LETTERS),
    reason: decoded(reason, REASON_LETTERS),
    ...(date === '-' && { leftOut: 'This is a route from a timetable, not a flight that someone took.' }),
  }),
};

const jetLovers: AppLayout = {
  format: 'jetlovers',
  marks: ['flightnum', 'aircraftreg', 'seattype', 'miles'],
  least: 3,
  read: ({ seatPosition, cabin, reason }) => ({
    seatPosition: decoded(seatPosition, SEAT_LETTERS),
    cabin: decoded(cabin, { ...CABIN_LETTERS, J: 'private' }),
    reason: decoded(reason, REASON_LETTERS),
  }),
};

const jetlog: AppLayout = {
  format: 'jetlog',
  marks: ['origin', 'destination', 'departuretime', 'arrivaldate', 'airplane', 'aircraftside', 'ticketclass'],
  least: 5,
  read: ({ notes, duration, departs, arrives }) => ({
    notes: notes?.replace(/\\n/g, '\n'),
    // Older versions worked it out from the two times as if they were on one clock.
    duration: duration && !(departs && arrives) ? `${duration} min` : '',
  }),
};

const byAir: AppLayout = {
  format: 'byair',
  marks: ['flightcode', 'departureairportcode', 'ownership'],
  least: 2,
  read: ({ departs, arrives }, cell) => ({
    ...timesFrom([cell('actualdeparture'), cell('actualarrival')], [departs, arrives]),
    ...(!/^(mine\b|$)/i.test(cell('ownership')) && { leftOut: NOT_YOURS }),
  }),
};

const spreadsheet: Layout = {
  format: 'spreadsheet',
  read(matched, cell, headingOf) {
    const time = (field: 'departs' | 'arrives'): string | undefined =>
      /\d$/.test(matched[field] ?? '') && /(utc|gmt|zulu)$/.test(headingOf(field))
        ? `${matched[field]}Z`
        : matched[field];
    const date = headingOf('date') === 'year' ? [matched.date, cell('month'), cell('day')].join(' ') : matched.date;
    return { date, departs: time('departs'), arrives: time('arrives') };
  },
};

const APPS = [godwit, myFlightradar24, flighty, jetLovers, openFlights, jetlog, byAir];

export function layoutOf(has: (heading: string) => boolean): Layout {
  if (['aircraftreg', 'seatclass', 'flightreason', 'departure'].every(has))
    throw unreadable('AirTrail’s CSV has no airport codes. In AirTrail, choose Settings, Export, then JSON.');
  return APPS.find(({ marks, least }) => marks.filter(has).length >= least) ?? spreadsheet;
}
