export * from './filter.ts';
export * from './firsts.ts';
export * from './rows.ts';
export * from './search.ts';
