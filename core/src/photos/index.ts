export * from './album.ts';
export * from './clusters.ts';
export * from './metadata.ts';
