import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { SMTPServer } from 'smtp-server';

import { freePort } from '../../dev/ports.ts';
import { throwAwayDatabase } from './database.ts';

const BUILT_SERVER = ['--max-old-space-size=768', join(import.meta.dirname, '../../server/dist/main.js')];

/** Node's arguments for running one of the server's entry points without building it. */
export const fromSource = (entry = 'main') => [
  '--import',
  'tsx',
  join(import.meta.dirname, `../../server/src/${entry}.ts`),
];

/** A real SMTP listener that keeps what it is sent. */
export async function startMailServer(port = 0) {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const message = await text(stream);
      mails.push({ to: envelope.rcptTo[0].address, text: message.slice(message.indexOf('\r\n\r\n')) });
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    mails,
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    stop: () => new Promise((done) => smtp.close(done)),
  };
}

/** One server process with these settings, once it answers. Its output goes to `logFile`. */
export async function startProcess(settings, logFile, nodeArguments = BUILT_SERVER) {
  const log = openSync(logFile, 'a');
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...settings },
    stdio: ['ignore', log, log],
  });
  const exited = once(child, 'exit');
  const url = `http://localhost:${settings.PORT}`;
  while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok) {
    if (child.exitCode !== null) throw new Error(readFileSync(logFile, 'utf8'));
    await sleep(50);
  }
  async function stop(signal = 'SIGKILL') {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, pid: child.pid, stop };
}

/** What `npm start` runs, with a database, a media folder and a mail server of its own. */
export async function startProductionServer(overrides = {}, nodeArguments = BUILT_SERVER) {
  const [database, mail, folder, port] = await Promise.all([
    throwAwayDatabase(),
    startMailServer(),
    mkdtemp(join(tmpdir(), 'godwit-')),
    freePort(),
  ]);
  const settings = {
    DATABASE_URL: database.url,
    PUBLIC_URL: `http://localhost:${port}`,
    HOST: 'localhost',
    PORT: String(port),
    SMTP_URL: mail.url,
    MAIL_FROM: 'Godwit <godwit@example.com>',
    MEDIA_DIR: join(folder, 'media'),
    MASTER_KEY: randomBytes(32).toString('base64'),
    SIGN_INS_PER_IP_HOUR: '10000',
    ...overrides,
  };
  const logFile = join(folder, 'server.log');
  const running = await startProcess(settings, logFile, nodeArguments);
  async function stop() {
    await server.process.stop();
    await Promise.all([mail.stop(), database.drop(), rm(folder, { recursive: true })]);
  }
  /** Kills the process if it is still running, and starts another on the same port. */
  async function restart(changes = {}) {
    await server.process.stop();
    server.process = await startProcess(Object.assign(settings, changes), logFile, nodeArguments);
  }
  const server = {
    url: running.url,
    process: running,
    settings,
    database,
    mail,
    mails: mail.mails,
    logFile,
    restart,
    stop,
  };
  return server;
}
