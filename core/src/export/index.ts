export * from './csv.ts';
export * from './range.ts';
export * from './text.ts';
