import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT = new URL('../../core/src/reference/data/', import.meta.url);

// Read by path, because the packages' export maps hide their data files.
export function readSourceText(path: string): string {
  return readFileSync(new URL(`node_modules/${path}`, import.meta.url), 'utf8');
}

export function readSource<T>(path: string): T {
  return JSON.parse(readSourceText(path)) as T;
}

export function readOutput<T>(name: string): T | undefined {
  const file = new URL(name, OUTPUT);
  return existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as T) : undefined;
}

export function writeOutput(name: string, value: unknown): void {
  writeFileSync(new URL(name, OUTPUT), `${JSON.stringify(value)}\n`);
}

/** One row to a line, so that an update reads as a diff. */
export function writeRows(name: string, rows: readonly unknown[]): void {
  const lines = rows.map((row) => JSON.stringify(row)).join(',\n');
  writeFileSync(new URL(name, OUTPUT), `[\n${lines}\n]\n`);
  console.log(`${name}: ${rows.length} rows`);
}

export function round(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}
