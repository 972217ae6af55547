export { changedFrom, type Edit, type Patch } from './edits.ts';
export * from './engine.ts';
export * from './protocol.ts';
export * from './state.ts';
export * from './turns.ts';
export type { View } from './view.ts';
