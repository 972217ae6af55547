export * from './dates.ts';
export * from './typed.ts';
