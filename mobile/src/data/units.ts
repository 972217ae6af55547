import type { Units } from '@godwit/core/records';
import { useLayoutEffect } from 'react';

import { createRemembered } from '@/device/remembered';

import { useProfile } from './records';

const useShownUnits = createRemembered<{ units: Units }>('units', { units: 'km' });

function showUnits(units: Units): void {
  if (useShownUnits.getState().units !== units) useShownUnits.setState({ units });
}

/** Light enough for every row of a list, which would otherwise each watch all the records. */
export function useUnits(): Units {
  return useShownUnits(({ units }) => units);
}

/** The choice itself is part of the synced profile, so it follows the person to their other devices. */
export function useUnitsFromProfile(): void {
  const { units } = useProfile();
  useLayoutEffect(() => showUnits(units), [units]);
}
