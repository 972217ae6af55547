import { type Leg, type Log, routeLabel, serviceLabel } from '../flights/index.ts';
import { formatCount, formatDate, formatDistance, joinDetails } from '../format/index.ts';
import type { Units } from '../records/index.ts';
import { totalsOf } from '../stats/totals.ts';

function entryOf(leg: Leg, units: Units): string {
  const { flight, from, to } = leg;
  // Short lines, so that none wraps on a phone.
  const lines = [
    joinDetails(formatDate(flight.date, flight.datePrecision), routeLabel(leg)),
    joinDetails(`${from.city} to ${to.city}`, formatDistance(flight.distanceKm, units)),
    serviceLabel(leg),
  ];
  return lines.filter(Boolean).join('\n');
}

function totalsText(flown: readonly Leg[], units: Units): string {
  const { flights, distanceKm, minutes, estimated, airports, countries, airlines } = totalsOf(flown);
  const hours = `${estimated > 0 ? 'About ' : ''}${formatCount(Math.round(minutes / 60), 'hour')} in the air`;
  return [
    'TOTALS',
    joinDetails(formatCount(flights, 'flight'), formatDistance(distanceKm, units)),
    hours,
    joinDetails(
      formatCount(airports, 'airport'),
      formatCount(countries, 'country', 'countries'),
      airlines > 0 && formatCount(airlines, 'airline'),
    ),
  ].join('\n');
}

/**
 * A log as plain text for a notes app: the flights under their years, the totals, then any that are only booked.
 * A preview lists at `most` that many of each, and still has the whole log's totals.
 */
export function flightsText({ flown, upcoming }: Log, title: string, units: Units, most = Infinity): string {
  const listed = (legs: Leg[], headed: boolean): string[] => [
    ...legs.slice(0, most).map((leg, index) => {
      const heading = headed && leg.year !== legs[index - 1]?.year ? `— ${leg.year} —\n\n` : '';
      return heading + entryOf(leg, units);
    }),
    ...(legs.length > most ? [`… and ${formatCount(legs.length - most, 'more flight')}`] : []),
  ];
  return [
    joinDetails('My flights', title),
    ...listed(flown, flown[0]?.year !== flown.at(-1)?.year),
    ...(flown.length > 0 ? [totalsText(flown, units)] : []),
    ...(upcoming.length > 0 ? ['UPCOMING', ...listed(upcoming, false)] : []),
  ].join('\n\n');
}
