/*
 * Moves files to or from the server, one at a time and apart from the records' queue.
 * It keeps no list of its own. What is due follows from the records and the files on the device, so a restart loses nothing.
 */
import { RefusedError } from '../records/index.ts';
import { retryDelay, type Turns } from '../sync/index.ts';
import type { FileRef } from './refs.ts';

/** A slow transfer may take as long as it likes. One that has stopped moving for this long is started again. */
export const STALL_MS = 45_000;

export type Watch = { signal: AbortSignal; onProgress: (fraction: number) => void };

export type TransferState = {
  moving?: { name: string; fraction: number };
  /** The server's reason, by file name. A file that got no answer has not failed: it is still waiting. */
  failed: ReadonlyMap<string, RefusedError>;
};

export type TransferParts = {
  due: () => readonly FileRef[];
  /** Once it resolves, the file must no longer be due. */
  move: (file: FileRef, watch: Watch) => Promise<unknown>;
  onChange: (state: TransferState) => void;
  /** Lets one browser tab work at a time. */
  exclusive: Turns;
};

export type Transfers = {
  /** Starts on whatever is due, unless it is waiting after a failure. */
  wake: () => void;
  /** Starts now, and gives refused files another go. */
  retry: () => void;
  stop: () => void;
};

export function createTransfers({ due, move, onChange, exclusive }: TransferParts): Transfers {
  const failed = new Map<string, RefusedError>();
  const setbacks = new Map<string, number>();
  let setbacksInARow = 0;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let attempt: AbortController | undefined;
  let [working, stopped] = [false, false];

  const publish = (moving?: TransferState['moving']): void => onChange({ moving, failed: new Map(failed) });
  const isRefused = ({ name }: FileRef): boolean => (failed.get(name)?.status ?? 500) < 500;
  const setbacksOf = ({ name }: FileRef): number => setbacks.get(name) ?? 0;

  // The least troubled goes first, so that one bad file doesn't hold up the rest.
  function next(): FileRef | undefined {
    if (stopped || pause) return undefined;
    const open = due().filter((file) => !isRefused(file));
    return open.reduce((best, file) => (setbacksOf(file) < setbacksOf(best) ? file : best), open[0]);
  }

  async function tryOnce(file: FileRef): Promise<void> {
    const controller = (attempt = new AbortController());
    let stall: ReturnType<typeof setTimeout> | undefined;
    const onProgress = (fraction: number): void => {
      if (attempt !== controller) return;
      clearTimeout(stall);
      stall = setTimeout(() => controller.abort(), STALL_MS);
      publish({ name: file.name, fraction });
    };
    try {
      failed.delete(file.name);
      onProgress(0);
      await move(file, { signal: controller.signal, onProgress });
      setbacksInARow = 0;
    } catch (error) {
      if (error instanceof RefusedError) failed.set(file.name, error);
      setbacks.set(file.name, setbacksOf(file) + 1);
      if (!stopped && !isRefused(file)) pause = setTimeout(resume, retryDelay(setbacksInARow++));
    } finally {
      clearTimeout(stall);
      attempt = undefined;
      publish();
    }
  }

  function wake(): void {
    if (working || !next()) return;
    working = true;
    void exclusive(async () => {
      for (let file = next(); file; file = next()) await tryOnce(file);
      working = false;
    });
  }

  function resume(): void {
    clearTimeout(pause);
    pause = undefined;
    wake();
  }

  return {
    wake,
    retry() {
      failed.clear();
      if (!attempt) publish();
      resume();
    },
    stop() {
      stopped = true;
      clearTimeout(pause);
      attempt?.abort();
    },
  };
}
