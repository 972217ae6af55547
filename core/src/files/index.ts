export * from './base64.ts';
export * from './check.ts';
export * from './refs.ts';
export * from './sizes.ts';
export * from './transfers.ts';
