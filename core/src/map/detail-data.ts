// A module of its own, so that the browser build fetches it only when it is asked for.
export { default as world } from '../reference/data/outlines-fine.json' with { type: 'json' };
export { default as towns } from '../reference/data/towns.json' with { type: 'json' };
