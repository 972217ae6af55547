export * from './aztec.ts';
export * from './read.ts';
