import type { Totals } from '@godwit/core/stats';

import type { Figure } from '@/components/figures';

/** The counts of a log, without those that are zero. */
export function figuresOf({ flights, minutes, airports, countries, airlines }: Totals): Figure[] {
  const figures: Figure[] = [
    [flights, 'flight'],
    [Math.round(minutes / 60), 'hour'],
    [airports, 'airport'],
    [countries, 'country', 'countries'],
    [airlines, 'airline'],
  ];
  return figures.filter(([value]) => value > 0);
}
