// A file's rows as one list for the person's eye, under a heading for each kind.
import { legOf, routeLabel, serviceLabel } from '@godwit/core/flights';
import { formatCount, formatDate, formatNumber, joinDetails } from '@godwit/core/format';
import { airportAsShown, type ImportPlan, unknownAirportsIn } from '@godwit/core/import';
import type { Flight, FlightFields } from '@godwit/core/records';
import { airportById } from '@godwit/core/reference';

import type { Reading } from './use-reading';

const MOST_NEW_SHOWN = 50;

type Row = { title: string; detail: string } & (
  | { kind: 'airport'; written: string; code?: string }
  | { kind: 'near'; line: number; wanted: boolean }
  | { kind: 'plain' }
);
/** The first of a group has its `heading`. */
export type ReviewItem = Row & { key: string; heading?: string; closes: boolean };

function dateAndRoute({ date, datePrecision, fromAirportId, toAirportId }: FlightFields): string {
  const route = routeLabel({ from: airportById(fromAirportId), to: airportById(toAirportId) });
  return joinDetails(formatDate(date, datePrecision), route);
}

function detailsOf(flight: FlightFields): string {
  const leg = legOf(flight as Flight);
  const times = flight.depLocal && [flight.depLocal, flight.arrLocal].filter(Boolean).join('–');
  return (
    joinDetails(serviceLabel(leg), times, flight.seat && `Seat ${flight.seat}`) || `${leg.from.city} to ${leg.to.city}`
  );
}

function airportRows({ log, answers }: Reading): Row[] {
  const row = (written: string, detail: string, code?: string): Row => ({
    kind: 'airport',
    title: airportAsShown(written),
    written,
    detail,
    code,
  });
  return [
    ...unknownAirportsIn(log.problems).map(({ written, rows }) => row(written, `In ${formatCount(rows, 'row')}`)),
    ...Object.entries(answers.airports ?? {}).map(([written, id]) =>
      row(written, airportById(id).name, airportById(id).code),
    ),
  ];
}

/** `wanted` holds the lines of the near matches that are to be imported after all. */
export function reviewItemsOf(reading: Reading, { near, fresh }: ImportPlan, wanted: readonly number[]): ReviewItem[] {
  const { format, problems, rows } = reading.log;
  const place = (line: number): string => `${format === 'airtrail' ? 'Flight' : 'Line'} ${formatNumber(line)}`;
  const plain = (title: string, detail: string): Row => ({ kind: 'plain', title, detail });
  const groups: Record<string, Row[]> = {
    'Airports to choose': airportRows(reading),
    'Probably logged · switch on to add': near.map(({ row: { line, flight }, logged }) => ({
      kind: 'near',
      line,
      wanted: wanted.includes(line),
      title: dateAndRoute(flight),
      detail: joinDetails(flight.flightNumber, `Your log has ${dateAndRoute(logged)}`, logged.flightNumber),
    })),
    'Left out': problems.map(({ line, row, message }) =>
      row ? plain(row, `${place(line)}: ${message}`) : plain(place(line), message),
    ),
    'Imported with a note': rows
      .filter(({ remarks }) => remarks.length > 0)
      .map(({ line, flight, remarks }) => plain(dateAndRoute(flight), `${place(line)}: ${remarks.join(' ')}`)),
    [fresh.length > MOST_NEW_SHOWN ? `The first ${MOST_NEW_SHOWN} new flights` : 'New flights']: fresh
      .slice(0, MOST_NEW_SHOWN)
      .map(({ flight }) => plain(dateAndRoute(flight), detailsOf(flight))),
  };
  return Object.entries(groups).flatMap(([heading, group]) =>
    group.map((row, index) => ({
      ...row,
      key: `${heading} ${index}`,
      heading: index === 0 ? heading : undefined,
      closes: index === group.length - 1,
    })),
  );
}
