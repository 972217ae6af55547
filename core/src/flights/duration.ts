import { addDays, instantAt, MINUTE_MS } from '../calendar/index.ts';
import { distanceKm } from '../geo/index.ts';
import { airportById } from '../reference/airports.ts';

export const MAX_DURATION_MIN = 24 * 60;
const TOP_SPEED_KMH = 1300;
const CRUISE_KMH = 805;
const TAXI_AND_CLIMB_MIN = 30;

type Schedule = {
  date: string;
  fromAirportId: number;
  toAirportId: number;
  depLocal?: string | null;
  arrLocal?: string | null;
};

export type Timing = {
  durationMin: number;
  /** Calendar days from the departure to the arrival: −1, 0, 1 or 2. */
  arrivalDay: number;
};

const isTooFast = (km: number, minutes: number): boolean => km > (TOP_SPEED_KMH * minutes) / 60;

/** How long a flight took, from its two local clock times. Undefined without both, or where a zone is unknown. */
export function timingOf({
  date,
  fromAirportId,
  toAirportId,
  depLocal,
  arrLocal,
}: Schedule): Timing | 'impossible' | undefined {
  if (!depLocal || !arrLocal) return undefined;
  const [from, to] = [airportById(fromAirportId), airportById(toAirportId)];
  const departure = instantAt(date, depLocal, from.tz);
  const landing = (arrivalDay: number): Timing => {
    const arrival = instantAt(addDays(date, arrivalDay), arrLocal, to.tz);
    return { durationMin: Math.round((arrival - departure) / MINUTE_MS), arrivalDay };
  };

  let timing = landing(0);
  if (Number.isNaN(timing.durationMin)) return undefined;
  while (timing.durationMin < 0) timing = landing(timing.arrivalDay + 1);
  if (timing.durationMin > MAX_DURATION_MIN) {
    // Eastwards over the date line, a flight can land the day before it left.
    timing = landing(timing.arrivalDay - 1);
    if (isTooFast(distanceKm(from, to), timing.durationMin)) return 'impossible';
  }
  return timing.durationMin > 0 && timing.durationMin <= MAX_DURATION_MIN ? timing : 'impossible';
}

/** Used in totals for a flight with no duration. It is never stored. */
export function estimateMinutes(km: number): number {
  return Math.round(TAXI_AND_CLIMB_MIN + (km / CRUISE_KMH) * 60);
}

/** Whether a duration is worth a second look for its distance. */
export function doubtAbout(km: number, minutes: number): 'short' | 'long' | undefined {
  if (isTooFast(km, minutes)) return 'short';
  return minutes > 2 * estimateMinutes(km) + 60 ? 'long' : undefined;
}
