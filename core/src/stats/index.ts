export * from './groups.ts';
export * from './labels.ts';
export * from './records.ts';
export * from './totals.ts';
export * from './years.ts';
