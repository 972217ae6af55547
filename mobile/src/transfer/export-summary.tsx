import type { Log } from '@godwit/core/flights';
import { formatCount, inUnits } from '@godwit/core/format';
import { totalsOf } from '@godwit/core/stats';
import type { ReactNode } from 'react';

import { useUnits } from '@/data/units';

import { RoutesCard } from './routes-card';

/** What a range holds. Upcoming flights are exported too, and are in the figures only when there are no others. */
export function ExportSummary({ title, log: { flown, upcoming } }: { title: string; log: Log }): ReactNode {
  const units = useUnits();
  const legs = flown.length > 0 ? flown : upcoming;
  const totals = totalsOf(legs);
  const booked = flown.length > 0 ? `Also holds ${formatCount(upcoming.length, 'upcoming flight')}` : 'Still to come';
  return (
    <RoutesCard
      legs={legs}
      title={title}
      detail={upcoming.length > 0 ? booked : undefined}
      figures={[
        [totals.flights, 'flight'],
        [inUnits(totals.distanceKm, units), units, units],
        [totals.airports, 'airport'],
        [totals.countries, 'country', 'countries'],
      ]}
    />
  );
}
