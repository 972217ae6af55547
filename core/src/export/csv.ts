import Papa from 'papaparse';

import { writeRoughDate } from '../calendar/index.ts';
import { CABIN_LABELS, type Leg, legOf, REASON_LABELS, SEAT_POSITION_LABELS } from '../flights/index.ts';
import { inFlownOrder } from '../flights/order.ts';
import type { Flight, Trip } from '../records/index.ts';

// Without it, Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';
// Text that already starts with apostrophes gets one more, so that taking one off is always right.
const LIKE_A_FORMULA = /^'*[=+\-@\t\r]/;

type CsvTrip = Pick<Trip, 'id' | 'name' | 'startDate' | 'endDate'>;
type Cell = string | number | null | undefined;

/** Each column's heading and how it is filled, under the name that the importer knows it by. */
export const CSV_COLUMNS = {
  date: ['Date', ({ flight }) => writeRoughDate({ date: flight.date, precision: flight.datePrecision ?? 'day' })],
  from: ['From', ({ from }) => from.code],
  to: ['To', ({ to }) => to.code],
  airline: ['Airline', ({ airline }) => airline],
  // A spreadsheet would read IndiGo's 6E123 as a power of ten.
  flightNumber: ['Flight number', ({ flight }) => flight.flightNumber?.replace(/^(\d+E)(\d+)$/, '$1 $2')],
  departs: ['Departs', ({ flight }) => flight.depLocal],
  arrives: ['Arrives', ({ flight }) => flight.arrLocal],
  duration: ['Duration (min)', ({ flight }) => flight.durationMin],
  distance: ['Distance (km)', ({ flight }) => Math.round(flight.distanceKm)],
  seat: ['Seat', ({ flight }) => flight.seat],
  seatPosition: ['Seat position', ({ flight }) => flight.seatPosition && SEAT_POSITION_LABELS[flight.seatPosition]],
  cabin: ['Class', ({ flight }) => flight.cabin && CABIN_LABELS[flight.cabin]],
  reason: ['Reason', ({ flight }) => flight.reason && REASON_LABELS[flight.reason]],
  aircraft: ['Aircraft', ({ flight }) => flight.aircraft],
  registration: ['Registration', ({ flight }) => flight.registration],
  notes: ['Notes', ({ flight }) => flight.notes],
  trip: ['Trip', (_, trip) => trip?.name],
  tripStart: ['Trip start', (_, trip) => trip?.startDate],
  tripEnd: ['Trip end', (_, trip) => trip?.endDate],
  fromName: ['From name', ({ from }) => from.name],
  toName: ['To name', ({ to }) => to.name],
  fromId: ['Godwit from id', ({ from }) => from.id],
  toId: ['Godwit to id', ({ to }) => to.id],
  airlineId: ['Godwit airline id', ({ flight }) => flight.airlineId],
} satisfies Record<string, [heading: string, cell: (leg: Leg, trip: CsvTrip | undefined) => Cell]>;

/** Every field of every flight, oldest first, as a file that a spreadsheet opens and `readFlightLog` reads back. */
export function flightsCsv(flights: readonly Flight[], trips: readonly CsvTrip[] = []): string {
  const tripsById = new Map(trips.map((trip) => [trip.id, trip]));
  const columns = Object.values(CSV_COLUMNS);
  const rows = inFlownOrder(flights.map(legOf)).map((leg) =>
    columns.map(([, cell]) => cell(leg, tripsById.get(leg.flight.tripId ?? ''))),
  );
  const table = Papa.unparse([columns.map(([heading]) => heading), ...rows], { escapeFormulae: LIKE_A_FORMULA });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}

/** A cell of our CSV without the apostrophe that kept it from running as a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && LIKE_A_FORMULA.test(cell) ? cell.slice(1) : cell;
}
