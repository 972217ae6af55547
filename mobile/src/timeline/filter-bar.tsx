import { CABIN_LABELS, type Log, yearsOf } from '@godwit/core/flights';
import { airlinesOf, type FlightFilter } from '@godwit/core/timeline';
import type { ReactNode } from 'react';

import { Chip, ChipStrip } from '@/components/chips';
import { showMenu } from '@/components/menu';

type Props = { log: Log; filter: FlightFilter; onChange: (change: FlightFilter) => void };

export function FilterBar({ log, filter, onChange }: Props): ReactNode {
  const named = (values: (string | number)[]): [string, string][] =>
    values.map((value) => [String(value), String(value)]);
  const facets = [
    { field: 'year', title: 'Year', all: 'All years', options: named(yearsOf(log.legs)) },
    { field: 'airline', title: 'Airline', all: 'All airlines', options: named(airlinesOf(log.legs)) },
    { field: 'cabin', title: 'Class', all: 'All classes', options: Object.entries(CABIN_LABELS) },
  ] as const;

  return (
    <ChipStrip label="Filters">
      {facets.map(({ field, title, all, options }) => {
        const choices = [[undefined, all] as const, ...options];
        const actions = choices.map(([value, label]) => ({
          label,
          selected: value === filter[field],
          onPress: () => onChange({ [field]: value }),
        }));
        const chosen = options.find(([value]) => value === filter[field])?.[1];
        return (
          <Chip
            key={field}
            opensMenu
            label={chosen ?? title}
            selected={chosen !== undefined}
            onPress={() => showMenu({ title, actions })}
          />
        );
      })}
    </ChipStrip>
  );
}
