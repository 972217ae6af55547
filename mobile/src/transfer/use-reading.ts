import { type Answers, type FlightLog, readFlightLog, refuseIfTooLarge } from '@godwit/core/import';
import { useRef, useState } from 'react';

import { messageOf } from '@/api/errors';
import { pickFile } from '@/device/file-picker';
import { newId } from '@/device/ids';

type LogFile = { id: string; name: string; bytes: Uint8Array };

/** A file with what was read from it, given the person's answers so far. */
export type Reading = { file: LogFile; answers: Answers; log: FlightLog };

type State = { reading?: Reading; /** From 0 to 1, while a file is being read. */ progress?: number; error?: string };

async function pickLogFile(): Promise<LogFile | undefined> {
  // Mail and cloud apps give a CSV all sorts of types, and the content says what a file is anyway.
  const picked = await pickFile(['*/*']);
  if (!picked) return undefined;
  refuseIfTooLarge(picked.size);
  return { id: newId(), name: picked.name, bytes: await picked.read() };
}

/** Chooses a file and reads it, and reads it again with each answer. Nothing is saved. */
export function useReading(): State & { choose: () => void; answer: (more: Answers) => void } {
  const [state, setState] = useState<State>({});
  const latest = useRef<Omit<Reading, 'log'>>(undefined);

  function read(file: LogFile, answers: Answers): void {
    const request = { file, answers };
    latest.current = request;
    const show = (next: State): void => {
      if (latest.current === request) setState(next);
    };
    const reading = state.reading?.file === file ? state.reading : undefined;
    show({ reading, progress: 0 });
    readFlightLog(file.bytes, { ...answers, onProgress: (progress) => show({ reading, progress }) }).then(
      (log) => show({ reading: { ...request, log } }),
      (error: unknown) => show({ error: messageOf(error) }),
    );
  }

  return {
    ...state,
    choose() {
      pickLogFile().then(
        (file) => file && read(file, {}),
        (error: unknown) => setState({ error: messageOf(error) }),
      );
    },
    answer(more) {
      if (!latest.current) return;
      const { file, answers } = latest.current;
      read(file, { ...answers, ...more, airports: { ...answers.airports, ...more.airports } });
    },
  };
}
