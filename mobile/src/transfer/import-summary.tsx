import { legOf } from '@godwit/core/flights';
import { formatCount, formatDate, joinDetails } from '@godwit/core/format';
import { type FlightLog, FORMAT_NAMES, type ImportPlan } from '@godwit/core/import';
import type { Flight } from '@godwit/core/records';
import type { ReactNode } from 'react';

import { RoutesCard } from './routes-card';

function spanOf(flights: FlightLog['flights']): string {
  const ends = [
    flights.reduce((a, b) => (b.date < a.date ? b : a)),
    flights.reduce((a, b) => (b.date > a.date ? b : a)),
  ];
  return [...new Set(ends.map(({ date, datePrecision }) => formatDate(date, datePrecision)))].join(' to ');
}

type Props = { log: FlightLog; plan: ImportPlan };

export function ImportSummary({ log: { format, flights, problems }, plan }: Props): ReactNode {
  return (
    <RoutesCard
      // A map needs no ids, which these flights don't have yet.
      legs={flights.map((flight) => legOf(flight as Flight))}
      title={`From ${format === 'spreadsheet' ? 'your spreadsheet' : FORMAT_NAMES[format]}`}
      detail={joinDetails(formatCount(flights.length + problems.length, 'row'), flights.length > 0 && spanOf(flights))}
      figures={[
        [plan.fresh.length, 'new', 'new'],
        [plan.logged.length, 'already logged', 'already logged'],
        [plan.near.length + problems.length, 'needs a look', 'need a look'],
      ]}
    />
  );
}
