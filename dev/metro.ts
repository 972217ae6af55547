import { type ChildProcess, spawn } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { EXPO_CLI, EXPO_ENV } from '../mobile/scripts/expo.ts';
import { copyVendorFiles } from '../mobile/scripts/vendor-files.ts';

const PROJECT = new URL('app/', import.meta.url);
const POLL_MS = 300;

type Options = { port: number; lan: boolean; serverUrl: string };

export async function startMetro({ port, lan, serverUrl }: Options): Promise<ChildProcess> {
  // Expo wants public/ inside the project, and refuses a link.
  await copyVendorFiles();
  await cp(new URL('../mobile/public', import.meta.url), new URL('public', PROJECT), { recursive: true });

  const metro = spawn(process.execPath, [EXPO_CLI, 'start', '--port', String(port), lan ? '--lan' : '--localhost'], {
    cwd: PROJECT,
    env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: serverUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // Metro's own address is not the one to open.
  createInterface(metro.stdout).on('line', (line) => line.trim() && !line.includes(`:${port}`) && console.log(line));
  return metro;
}

/** Resolves once Metro has bundled the page, so that the first visit is quick. */
export async function pageIsReady(metroUrl: string): Promise<void> {
  let page: Response | undefined;
  while (!page)
    page = await fetch(metroUrl, { headers: { accept: 'text/html' } }).catch(() => sleep(POLL_MS, undefined));
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  const bundle = await fetch(new URL(script?.replaceAll('&amp;', '&') ?? '', metroUrl));
  const code = await bundle.text();
  if (!script || !bundle.ok) throw new Error(`The app didn’t bundle: ${code.slice(0, 500)}`);
}
