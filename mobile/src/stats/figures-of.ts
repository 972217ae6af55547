import type { Totals } from '@godwit/core/stats';

import type { Figure } from '@/components/figures';

export function figuresOf({ flights, minutes, airports, countries, airlines }: Totals): Figure[] {
  return [
    [flights, 'flight'],
    [Math.round(minutes / 60), 'hour'],
    [airports, 'airport'],
    [countries, 'country', 'countries'],
    [airlines, 'airline'],
  ];
}
