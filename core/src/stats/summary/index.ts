// The little that the Map needs, on a path of its own so that the rest stays out of a browser's first script.
export * from '../totals.ts';
export * from '../years.ts';
