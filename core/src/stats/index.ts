export * from './totals.ts';
export * from './years.ts';
