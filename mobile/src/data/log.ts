import { type Log, logOf } from '@godwit/core/flights';
import type { Flight } from '@godwit/core/records';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useData } from './context';
import { useRecords } from './records';
import { useToday } from './today';

const logs = new WeakMap<readonly Flight[], Log>();

function sharedLog(flights: readonly Flight[], today: string): Log {
  let kept = logs.get(flights);
  if (kept?.today !== today) logs.set(flights, (kept = logOf(flights, today)));
  return kept;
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

/** The log as it was when the screen opened, so that a sync never changes a form under someone's hands. */
export function useLogAsOpened(): Log {
  const { engine } = useData();
  const today = useToday();
  const [log] = useState(() => sharedLog(engine.list('flights'), today));
  return log;
}
