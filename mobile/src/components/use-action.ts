import { useRef, useState } from 'react';

import { messageOf } from '@/api/errors';

type Outcome = { busy: boolean; error?: string };

/** Runs slow work for a button: once at a time, with its busy state and its failure as a sentence. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Outcome & { run: (...args: Args) => void } {
  const [outcome, setOutcome] = useState<Outcome>({ busy: false });
  const running = useRef(false);
  const finish = (error?: string): void => {
    running.current = false;
    setOutcome({ busy: false, error });
  };
  const run = (...args: Args): void => {
    if (running.current) return;
    running.current = true;
    setOutcome({ busy: true });
    work(...args).then(
      () => finish(),
      (error: unknown) => finish(messageOf(error)),
    );
  };
  return { ...outcome, run };
}
