export * from './draft.ts';
export * from './duration.ts';
export * from './labels.ts';
export * from './leg.ts';
export * from './log.ts';
