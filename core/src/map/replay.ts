import type { Leg } from '../flights/index.ts';
import { startTally, type Totals } from '../stats/totals.ts';
import { type MapModel, mapOf } from './model.ts';

const LONGEST_REPLAY_MS = 28_000;
const MS_PER_FLIGHT = 900;

export type Moment = {
  model: MapModel;
  totals: Totals;
  /** The flight in the air, or the last one at the end. */ leg: Leg;
};
export type Replay = { durationMs: number; /** `share` runs from 0 to 1. */ at: (share: number) => Moment };

/** The history drawn flight by flight. `flown` holds at least one flight. */
export function replayOf(flown: Leg[]): Replay {
  const tally = startTally();
  const totalsAfter = [tally.totals()];
  for (const leg of flown) {
    tally.add(leg);
    totalsAfter.push(tally.totals());
  }
  return {
    durationMs: Math.min(LONGEST_REPLAY_MS, flown.length * MS_PER_FLIGHT),
    at(share) {
      const position = share * flown.length;
      const landed = Math.floor(position);
      const leg = flown[Math.min(landed, flown.length - 1)];
      const flying = position > landed ? { leg, share: position - landed } : undefined;
      return {
        model: { ...mapOf({ flown: flown.slice(0, landed), upcoming: [] }), flying },
        totals: totalsAfter[landed],
        leg,
      };
    },
  };
}
