// Settles a flight's times and duration, which files often give in ways that contradict each other.
import { clockAt, instantAt, MINUTE_MS, readTypedTime } from '../calendar/index.ts';
import { doubtAbout, MAX_DURATION_MIN, timingOf } from '../flights/duration.ts';
import { distanceKm } from '../geo/index.ts';
import type { Airport } from '../reference/airports.ts';

export const MIDNIGHT = '00:00';
const AGREEING_MIN = 5;
const LONGEST_DURATION = 40;
const IN_WORDS = /^(?:PT)?(?:(\d+(?:\.\d+)?) ?h(?:ou)?r?s?,? ?)?(?:(\d+)(?:\.\d+)? ?(?:m(?:in(?:ute)?s?)?)?)?\.?$/i;

export type Route = { date: string; from: Airport; to: Airport };
export type Times = { depLocal?: string; arrLocal?: string; durationMin?: number };

/** A duration that a flight can have, in whole minutes. */
export function possibleMinutes(minutes: number): number | undefined {
  return minutes >= 1 && minutes <= MAX_DURATION_MIN ? Math.round(minutes) : undefined;
}

/** Reads "7:45", "07:45:00", "7 h 45 min" or "7.75 h". A bare number is minutes, unless only hours or days would cover the distance. */
export function readDuration(written: string, km: number): number | undefined {
  const text = written
    .slice(0, LONGEST_DURATION)
    .replace(/^1,(\d{3})\b/, '1$1')
    .replace(/(\d),(\d)/, '$1.$2');
  if (/^\d+(\.\d+)?$/.test(text)) {
    const readings = [1, 60, 24 * 60].map((unit) => possibleMinutes(Number(text) * unit));
    return readings.find((minutes) => minutes && doubtAbout(km, minutes) !== 'short') ?? readings.findLast(Boolean);
  }
  const [hours = 0, minutes = 0] =
    (text.includes(':') ? readTypedTime(text)?.split(':') : IN_WORDS.exec(text)?.slice(1)) ?? [];
  return possibleMinutes(Number(hours) * 60 + Number(minutes));
}

/** Some apps write midnight for a time that nobody entered. The other time and the duration give the real one. */
function withoutMidnight({ date, from, to }: Route, depLocal: string, arrLocal: string, durationMin?: number): Times {
  const moved = (time: string, here: Airport, there: Airport, sign: number): string | undefined =>
    durationMin ? clockAt(instantAt(date, time, here.tz) + sign * durationMin * MINUTE_MS, there.tz)?.time : undefined;
  return arrLocal === MIDNIGHT
    ? { depLocal, arrLocal: moved(depLocal, from, to, 1), durationMin }
    : { depLocal: moved(arrLocal, to, from, -1), arrLocal, durationMin };
}

/** The times win, unless they are unlikely for the distance. Then the arrival is set aside as `doubted`. */
export function settleTimes(route: Route, stated: Times): Times & { doubted?: boolean } {
  const { depLocal, arrLocal, durationMin } = stated;
  if (depLocal === MIDNIGHT && arrLocal === MIDNIGHT) return { durationMin };
  const { date, from, to } = route;
  const timing = timingOf({ date, fromAirportId: from.id, toAirportId: to.id, depLocal, arrLocal });
  if (!timing || !depLocal || !arrLocal) return stated;

  const km = distanceKm(from, to);
  const minutes = timing === 'impossible' ? Infinity : timing.durationMin;
  if (Math.abs(minutes - (durationMin ?? NaN)) <= AGREEING_MIN) return stated;
  const doubt = doubtAbout(km, minutes);
  const likelyMin = durationMin && !doubtAbout(km, durationMin) ? durationMin : undefined;
  if ((depLocal === MIDNIGHT || arrLocal === MIDNIGHT) && (doubt || likelyMin))
    return withoutMidnight(route, depLocal, arrLocal, likelyMin);
  // With nothing to say otherwise, a fast flight is believed: people did fly on Concorde.
  if (!doubt || (doubt === 'short' && !likelyMin)) return stated;
  return { depLocal, durationMin: likelyMin, doubted: true };
}
