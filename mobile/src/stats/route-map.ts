import type { Leg } from '@godwit/core/flights';
import { type Focus, focusOf, type MapModel, mapOf } from '@godwit/core/map';

const SECTORS = 8;

/** All of the flights on one flat map. A log that circles the Earth is cut across the widest gap between its airports. */
export function routeMapOf(legs: Leg[]): { model: MapModel; focus: Focus } {
  const model = mapOf({ flown: legs, upcoming: [] });
  const focus = focusOf(model);
  const crossed = new Set(focus.points.map(({ lon }) => Math.floor((lon / 360) * SECTORS)));
  return { model, focus: crossed.size < SECTORS ? focus : { points: model.airports } };
}
