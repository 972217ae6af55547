export * from './contents.ts';
export * from './dates.ts';
export * from './itinerary.ts';
export * from './journeys.ts';
export * from './maps.ts';
export * from './places.ts';
