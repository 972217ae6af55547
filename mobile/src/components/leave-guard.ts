import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { useBrowserBack } from './browser-back';
import { askToConfirm } from './questions';

// The router carries a move out after the next render, so the guard stays open a moment longer.
const OPEN_FOR_MS = 500;

const QUESTION = {
  title: 'Discard your changes?',
  detail: 'They haven’t been saved.',
  confirm: 'Discard',
  cancel: 'Keep editing',
};

/** Asks before unsaved work is left behind. Work passed to the returned function may leave without the question. */
export function useLeaveGuard(unsaved: boolean): (work: () => unknown) => Promise<void> {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  async function leaving(work: () => unknown): Promise<void> {
    mayLeave.current = true;
    await Promise.resolve()
      .then(work)
      .finally(() => setTimeout(() => (mayLeave.current = false), OPEN_FOR_MS));
  }

  async function askThen(leave: () => void): Promise<void> {
    if (mayLeave.current || (await askToConfirm(QUESTION))) await leaving(leave);
  }

  usePreventRemove(unsaved, ({ data }) => askThen(() => navigation.dispatch(data.action)));
  useBrowserBack(useIsFocused() && unsaved, askThen);

  useEffect(() => {
    if (process.env.EXPO_OS !== 'web' || !unsaved) return undefined;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return leaving;
}
