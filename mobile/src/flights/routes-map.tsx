import type { Leg } from '@godwit/core/flights';
import { formatCount } from '@godwit/core/format';
import { type Focus, focusOf, type MapModel, mapOf } from '@godwit/core/map';
import type { ReactNode } from 'react';

import { MapView } from '@/components/map/map-view';

const SECTORS = 8;

/** All of the flights on one flat map. A log that circles the Earth is cut across the widest gap between its airports. */
export function routeMapOf(legs: readonly Leg[]): { model: MapModel; focus: Focus } {
  const model = mapOf({ flown: [...legs], upcoming: [] });
  const focus = focusOf(model);
  const crossed = new Set(focus.points.map(({ lon }) => Math.floor((lon / 360) * SECTORS)));
  return { model, focus: crossed.size < SECTORS ? focus : { points: model.airports } };
}

/** That map, as a still picture that fills its parent. */
export function RoutesMap({ legs }: { legs: readonly Leg[] }): ReactNode {
  const { model, focus } = routeMapOf(legs);
  return (
    <MapView
      still
      label={`Map of these flights’ ${formatCount(model.routes.length, 'route')}`}
      model={model}
      focus={focus}
      focusKey={model.airports.map(({ id }) => id).join()}
      shape="flat"
    />
  );
}
