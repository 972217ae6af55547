import { type Log, logOf } from '@godwit/core/flights';
import type { Flight } from '@godwit/core/records';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useRecords } from './records';
import { useToday } from './today';

const logs = new WeakMap<readonly Flight[], { today: string; log: Log }>();

function sharedLog(flights: readonly Flight[], today: string): Log {
  let kept = logs.get(flights);
  if (kept?.today !== today) logs.set(flights, (kept = { today, log: logOf(flights, today) }));
  return kept.log;
}

/**
 * The flights in order, sorted once for all screens.
 * A screen that is out of sight keeps the log it had, and catches up when it is shown again.
 */
export function useLog(): Log {
  const latest = useRecords('flights');
  const focused = useIsFocused();
  const [shown, setShown] = useState(latest);
  if (focused && shown !== latest) setShown(latest);
  return sharedLog(focused ? latest : shown, useToday());
}
