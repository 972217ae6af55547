// Every chart is the log grouped one way. A bar and the list behind it use the same keys, so they can't disagree.
import { type Leg, visitsOf } from '../flights/index.ts';
import { flightsByYear } from './years.ts';

type KeyOf = (leg: Leg) => string | number | null | undefined;

/** How a flight is filed under each facet. It is in two groups where its two ends differ, and in none without a value. */
const KEYS = {
  year: [({ year }) => year],
  month: [({ flight }) => (flight.datePrecision === 'year' ? null : flight.date.slice(0, 7))],
  route: [({ route }) => route],
  airport: [({ from }) => from.id, ({ to }) => to.id],
  country: [({ from }) => from.country, ({ to }) => to.country],
  airline: [({ airline }) => airline?.toLowerCase()],
  aircraft: [({ flight }) => flight.aircraft?.toLowerCase()],
  cabin: [({ flight }) => flight.cabin],
  seat: [({ flight }) => flight.seatPosition],
  reason: [({ flight }) => flight.reason],
  reach: [({ from, to }) => from.country && to.country && (from.country === to.country ? 'domestic' : 'international')],
} satisfies Record<string, KeyOf[]>;

export type Facet = keyof typeof KEYS;
/** `count` is of flights, or of visits for an airport. `first` is the group's earliest flight. */
export type Group = { key: string; count: number; distanceKm: number; first: Leg };
export type Period = Pick<Group, 'key' | 'count'>;

export function isFacet(name: string): name is Facet {
  return Object.hasOwn(KEYS, name);
}

/** The largest first. Of two that are level, the one flown first leads. `legs` are oldest first. */
export function groupsOf(legs: readonly Leg[], facet: Facet): Group[] {
  const groups = new Map<string | number, Group>();
  const add = (key: ReturnType<KeyOf>, leg: Leg): void => {
    if (!key) return;
    let group = groups.get(key);
    if (!group) groups.set(key, (group = { key: String(key), count: 0, distanceKm: 0, first: leg }));
    group.count += 1;
    group.distanceKm += leg.flight.distanceKm;
  };
  const [keyOf, otherKeyOf]: KeyOf[] = KEYS[facet];
  for (const leg of legs) {
    const [key, other] = [keyOf(leg), otherKeyOf?.(leg)];
    add(key, leg);
    if (other !== key) add(other, leg);
  }
  if (facet === 'airport') {
    const visits = visitsOf(legs);
    for (const group of groups.values()) group.count = visits.get(Number(group.key)) ?? 0;
  }
  return [...groups.values()].sort((a, b) => b.count - a.count);
}

export function legsInGroup(legs: readonly Leg[], facet: Facet, key: string): Leg[] {
  return legs.filter((leg) => KEYS[facet].some((keyOf: KeyOf) => String(keyOf(leg) ?? '') === key));
}

/** The bars of the chart of time: every year in the log, or the twelve months of one. */
export function periodsOf(legs: readonly Leg[], year?: number): Period[] {
  if (!year) return flightsByYear(legs).map((bar) => ({ key: String(bar.year), count: bar.flights }));
  const counts = new Map(groupsOf(legs, 'month').map(({ key, count }) => [key, count]));
  return Array.from({ length: 12 }, (_, index) => {
    const key = `${year}-${String(index + 1).padStart(2, '0')}`;
    return { key, count: counts.get(key) ?? 0 };
  });
}

/** Whole percentages that add up to 100: those nearest the next whole number are the ones rounded up. */
export function percentagesOf(counts: readonly number[]): number[] {
  const total = counts.reduce((sum, count) => sum + count, 0);
  const shares = counts.map((count) => ({ whole: Math.floor((100 * count) / total), rest: (100 * count) % total }));
  const missing = shares.reduce((left, { whole }) => left - whole, 100);
  for (const share of [...shares].sort((a, b) => b.rest - a.rest).slice(0, missing)) share.whole += 1;
  return shares.map(({ whole }) => whole);
}
