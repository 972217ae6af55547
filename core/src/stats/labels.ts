import { CABIN_LABELS, type Leg, REASON_LABELS, SEAT_POSITION_LABELS } from '../flights/index.ts';
import { formatDateAs, formatNumber } from '../format/index.ts';
import { EARTH_RADIUS_KM } from '../geo/index.ts';
import type { Airport } from '../reference/airports.ts';
import { countryName } from '../reference/countries.ts';
import type { Facet, Group } from './groups.ts';

const ROUND_THE_EARTH_KM = 2 * Math.PI * EARTH_RADIUS_KM;
const FIRST_FLAG_LETTER = 0x1f1e6;

type Named = Pick<Group, 'key' | 'first'>;

export function airportOfGroup({ key, first: { from, to } }: Named): Airport {
  return String(from.id) === key ? from : to;
}

const NAMES: Record<Facet, (key: string, first: Leg) => string | null> = {
  year: (key) => key,
  month: (key) => formatDateAs(`${key}-01`, 'MMMM yyyy'),
  route: (_, { from, to }) => `${from.city} ⇄ ${to.city}`,
  airport: (key, first) => airportOfGroup({ key, first }).name,
  country: countryName,
  airline: (_, { airline }) => airline,
  aircraft: (_, { flight }) => flight.aircraft,
  cabin: (_, { flight }) => flight.cabin && CABIN_LABELS[flight.cabin],
  seat: (_, { flight }) => flight.seatPosition && SEAT_POSITION_LABELS[flight.seatPosition],
  reason: (_, { flight }) => flight.reason && REASON_LABELS[flight.reason],
  reach: (key) => (key === 'domestic' ? 'Domestic' : 'International'),
};

export function groupName(facet: Facet, { key, first }: Named): string {
  return NAMES[facet](key, first) ?? key;
}

/** The flag of an ISO 3166 code, as an emoji. */
export function flagOf(country: string): string {
  return country.replace(/[A-Z]/g, (letter) => String.fromCodePoint(FIRST_FLAG_LETTER + letter.charCodeAt(0) - 65));
}

/** "12.0 times around the Earth", or "14% of the way around the Earth". A lap counts only once it is complete. */
export function lapsOfTheEarth(km: number): string {
  const laps = km / ROUND_THE_EARTH_KM;
  if (laps < 1) return `${Math.floor(laps * 100) || 'Under 1'}% of the way around the Earth`;
  return `${formatNumber(Math.floor(laps))}.${Math.floor(laps * 10) % 10} times around the Earth`;
}
