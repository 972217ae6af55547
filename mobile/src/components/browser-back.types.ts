/** Called in place of the move. `carryOn` makes it after all. */
export type OnBack = (carryOn: () => void) => void;
