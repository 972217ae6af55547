// A module of its own, so that the browser build fetches it only when it is asked for.
export { default as lines } from './data/cities.json' with { type: 'json' };
export { default as regions } from './data/regions.json' with { type: 'json' };
