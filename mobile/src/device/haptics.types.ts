/** The main action, a choice, a deletion about to happen, and a job done. */
export type Haptic = 'action' | 'choice' | 'warning' | 'success';
