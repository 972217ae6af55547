import { HOUR_MS, zoneOffset } from '../calendar/index.ts';
import { departureOf, type Leg } from './leg.ts';

// Chaining compares every pair, and nobody flies more than this in a day.
const MOST_CHAINED = 40;
// A zone's offset differs from its midsummer one by less than half of this.
const ROUGH_ERROR_MS = 3 * HOUR_MS;

const midsummerOffsets = new Map<string, number>();

const isTimed = (leg: Leg): boolean => !Number.isNaN(leg.wallClock);
const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

function roughOffsetOf({ from: { tz }, year }: Leg): number {
  const key = `${tz} ${year}`;
  const offset = midsummerOffsets.get(key) ?? zoneOffset(tz, Date.UTC(year, 6));
  midsummerOffsets.set(key, offset);
  return offset;
}

// Asking for a zone's offset is slow, so only flights that leave close together get the exact answer.
function byDeparture(a: Leg, b: Leg): number {
  const onTheClock = a.wallClock - b.wallClock;
  if (a.from.tz === b.from.tz || Math.abs(onTheClock) > 26 * HOUR_MS) return onTheClock;
  const roughly = onTheClock - roughOffsetOf(a) + roughOffsetOf(b);
  return (Math.abs(roughly) > ROUGH_ERROR_MS ? roughly : departureOf(a) - departureOf(b)) || onTheClock;
}

/** Orders one day's flights so that each leaves from where the last landed. Timed ones keep their order. */
function chain(day: Leg[], startAt: number | undefined): Leg[] {
  const left = [...day.filter(isTimed).sort(byDeparture), ...day.filter((leg) => !isTimed(leg))];
  const departures = (id: number): number => left.filter((leg) => leg.from.id === id).length;
  const arrivals = (id: number): number => left.filter((leg) => leg.to.id === id).length;
  const chained: Leg[] = [];
  while (left.length > 0) {
    const at = chained.at(-1)?.to.id ?? startAt;
    const free = left.filter((leg, index) => index === 0 || !isTimed(leg));
    const here = free.filter((leg) => leg.from.id === at);
    const starts = free.filter(({ from }) => departures(from.id) > arrivals(from.id));
    const choices =
      (chained.length === 0 ? [starts, here, free] : [here, starts, free]).find((legs) => legs.length > 0) ?? free;
    const next = choices.find(({ to }) => departures(to.id) > 0) ?? choices[0];
    chained.push(...left.splice(left.indexOf(next), 1));
  }
  return chained;
}

/** Oldest first: by date, by UTC departure where there are times, and by chaining airports where there are none. */
export function inFlownOrder(legs: readonly Leg[]): Leg[] {
  const days = new Map<string, Leg[]>();
  for (const leg of legs) {
    const { date, datePrecision } = leg.flight;
    const key = datePrecision === 'year' ? date.slice(0, 4) : datePrecision === 'month' ? date.slice(0, 7) : date;
    if (!days.get(key)?.push(leg)) days.set(key, [leg]);
  }

  const ordered: Leg[] = [];
  for (const key of [...days.keys()].sort()) {
    let day = days.get(key) ?? [];
    if (day.length > 1) {
      day.sort((a, b) => compareText(a.flight.updatedAt, b.flight.updatedAt) || compareText(a.flight.id, b.flight.id));
      if (day.every(isTimed)) day.sort(byDeparture);
      else if (day.length <= MOST_CHAINED) day = chain(day, ordered.at(-1)?.to.id);
    }
    for (const leg of day) {
      // Across the date line, a flight can leave before one that is dated a day earlier.
      let place = ordered.length;
      while (place > 0 && isTimed(leg) && isTimed(ordered[place - 1]) && byDeparture(ordered[place - 1], leg) > 0)
        place -= 1;
      ordered.splice(place, 0, leg);
    }
  }
  return ordered;
}
