import { createTransfers, filesOf, STALL_MS } from '@godwit/core/files';
import { RefusedError } from '@godwit/core/records';
import { oneAtATime } from '@godwit/core/sync';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
const refusal = (status) => new RefusedError({ code: 'no', message: 'No.' }, status);

/** Starts on these files. Each try is added to `tries`, for the test to finish as it likes. */
async function moving(...names) {
  const due = new Set(names);
  const run = { tries: [], tried: () => run.tries.map(({ name }) => name).join('') };
  const transfers = createTransfers({
    due: () => [...due].map((name) => ({ name })),
    exclusive: oneAtATime(),
    onChange: (state) => (run.state = state),
    move: ({ name }, watch) =>
      new Promise((succeed, fail) => {
        watch.signal.addEventListener('abort', fail);
        run.tries.push({ name, succeed, fail, ...watch });
      }).then(() => due.delete(name)),
  });
  transfers.wake();
  await pass();
  return Object.assign(run, transfers);
}

test('files go one at a time, however often it is woken', async () => {
  const run = await moving('a', 'b');
  run.wake();
  run.retry();
  await pass();
  expect(run.tried()).toBe('a');
  run.tries[0].succeed();
  await pass();
  expect(run.tried()).toBe('ab');
});

test('a slow transfer is left alone, and a stalled one is started again without counting as failed', async () => {
  const run = await moving('a');
  for (const fraction of [0.1, 0.2, 0.3]) {
    await pass(STALL_MS - 1);
    run.tries[0].onProgress(fraction);
  }
  expect([run.tried(), run.state.moving]).toEqual(['a', { name: 'a', fraction: 0.3 }]);
  await pass(STALL_MS);
  expect(run.state).toEqual({ failed: new Map() });
  await pass(1000);
  expect(run.tried()).toBe('aa');
});

test('a refused file keeps its reason and waits to be retried, while the rest go on', async () => {
  const run = await moving('a', 'b');
  run.tries[0].fail(refusal(413));
  await pass();
  run.tries[1].succeed();
  await pass(600_000);
  expect([run.tried(), run.state.failed.get('a').message]).toEqual(['ab', 'No.']);
  run.retry();
  await pass();
  expect([run.tried(), run.state.failed.size]).toEqual(['aba', 0]);
});

test('a file that the server fails on shows as failed, and is tried again behind the others', async () => {
  const run = await moving('a', 'b');
  run.tries[0].fail(refusal(503));
  await pass(1000);
  expect([run.tried(), run.state.failed.has('a')]).toEqual(['ab', true]);
  run.tries[1].succeed();
  await pass();
  expect(run.tried()).toBe('aba');
});

test('stopping ends the transfer under way and starts no other', async () => {
  const run = await moving('a', 'b');
  run.stop();
  await pass();
  expect([run.tries[0].signal.aborted, run.tried(), vi.getTimerCount()]).toEqual([true, 'a', 0]);
});

test('the server’s path counts only for the file that it belongs to', () => {
  const stored = { fileId: 'old', filePath: 'there' };
  const paths = ['old', 'new', null].map((fileId) =>
    filesOf('documents', { ...stored, fileId }, stored).map(({ path }) => path),
  );
  expect(paths).toEqual([['there'], [null], []]);
});
