export { airportAsShown } from './airports.ts';
export { COLUMN_FIELDS, COLUMN_LABELS, type ColumnField, type Columns, withColumn } from './columns.ts';
export type { DateOrder, DateQuestion } from './dates.ts';
export { type Answers, type Format, FORMAT_NAMES, type TableLayout, type Traveller } from './entry.ts';
export type { Problem, ReadRow } from './flight.ts';
export { refuseIfTooLarge } from './limits.ts';
export * from './plan.ts';
export * from './read.ts';
export * from './stretches.ts';
