import { type Leg, yearsOf } from '@godwit/core/flights';
import type { Facet } from '@godwit/core/stats';
import { router, useLocalSearchParams } from 'expo-router';

import { useLog } from '@/data/log';

/** The flights that the statistics are about: `legs` are those of the chosen year, or all of `flown`. */
export type Scope = { flown: Leg[]; legs: Leg[]; years: number[]; year: number | undefined };

/** The year is part of the address, so it survives a reload and carries on to the screens behind each figure. */
export function useScope(): Scope {
  const params = useLocalSearchParams<{ year?: string }>();
  const { flown } = useLog();
  const years = yearsOf(flown);
  const year = years.find((own) => String(own) === params.year);
  return { flown, years, year, legs: year ? flown.filter((leg) => leg.year === year) : flown };
}

export function openGroup(facet: Facet, group: string, year: number | undefined): void {
  router.push({ pathname: '/stats/flights', params: { facet, group, year } });
}

export function openCard(year: number | undefined): void {
  router.push({ pathname: '/stats/card', params: { year } });
}
