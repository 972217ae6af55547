export * from './aircraft.ts';
export * from './airlines.ts';
export * from './airport-search.ts';
export * from './airports.ts';
export * from './cities.ts';
export * from './countries.ts';
export * from './words.ts';
