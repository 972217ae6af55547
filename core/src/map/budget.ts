// On a phone's own map every line, marker and area is a native object, and a few hundred is all that it can move.
import { pointsAlong } from './arcs.ts';
import { isLit, type MapModel, type Selection } from './model.ts';
import { coarseLand, detailLevelOf, type Land, landInSight } from './outlines.ts';
import { locator, type View } from './view.ts';

export const NATIVE_BUDGET = { routes: 200, airports: 80, markers: 60, land: 60, pins: 40 } as const;

/** The first `most` items, taking those with a higher rank first and otherwise keeping their order. */
function best<T>(items: T[], most: number, rank: (item: T) => number): T[] {
  if (items.length <= most) return items;
  const ranked = items.map((item) => ({ item, rank: rank(item) })).sort((a, b) => b.rank - a.rank);
  const kept = new Set(ranked.slice(0, most).map(({ item }) => item));
  return items.filter((item) => kept.has(item));
}

/** A model cut down to the budget: what is chosen, then what is in sight, then what is flown most. */
export function withinBudget(model: MapModel, view: View, selection?: Selection): MapModel & { land: Land[] } {
  const locate = locator(view);
  const seen = (point: Parameters<typeof locate>[0]): number => Number(locate(point) !== undefined);
  // The bundled outlines are too rough to lay over a street map.
  const visited = detailLevelOf(view) > 1 ? [] : coarseLand().filter(({ country }) => model.countries.has(country));
  const inSight = new Set(landInSight(visited, view));
  return {
    ...model,
    routes: best(
      model.routes,
      NATIVE_BUDGET.routes,
      (route) => (isLit(route, selection) ? 4 : 0) + pointsAlong(route, 2).filter(seen).length,
    ),
    airports: best(model.airports, NATIVE_BUDGET.airports, (airport) =>
      airport.id === selection?.id ? 2 : seen(airport),
    ),
    markers: best(model.markers ?? [], NATIVE_BUDGET.markers, seen),
    land: best(visited, NATIVE_BUDGET.land, (piece) => Number(inSight.has(piece)) + piece.reach),
  };
}
