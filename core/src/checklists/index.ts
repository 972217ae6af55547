export * from './lines.ts';
export * from './progress.ts';
export * from './starters.ts';
