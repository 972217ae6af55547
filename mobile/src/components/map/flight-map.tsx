import type { Leg } from '@godwit/core/flights';
import {
  frame,
  type Inset,
  isOnMap,
  leastTiledScale,
  locator,
  mapOf,
  pointsAlong,
  type Size,
  type View as MapFrame,
} from '@godwit/core/map';
import { focusOfArc, frameArc, headingOf } from '@godwit/core/map/flight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { themedStyles, useColours } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { Icon } from '../icon';
import { mapColoursOf } from './map-colours';
import { ViewPicture } from './map-picture';
import { MapView } from './map-view';
import { Sized } from './sized';

const PLANE_SIZE = 26;

/** Halfway along the arc, and pointing the way that the flight goes. */
function Plane({ leg, view }: { leg: Leg; view: MapFrame }): ReactNode {
  const styles = useStyles();
  const at = locator(view)(pointsAlong(leg, 2)[1]);
  if (!at) return null;
  return (
    <View style={[styles.plane, { left: at[0], top: at[1], transform: [{ rotate: `${headingOf(leg, view)}deg` }] }]}>
      <Icon name="plane" size={16} colour="onPrimary" />
    </View>
  );
}

type Props = { leg: Leg; upcoming: boolean; inset: Inset };

function SizedFlightMap({ leg, upcoming, inset, label, size }: Props & { label: string; size: Size }): ReactNode {
  const colours = mapColoursOf(useColours());
  const model = mapOf(upcoming ? { flown: [], upcoming: [leg] } : { flown: [leg], upcoming: [] });
  if (!isOnMap(leg)) return <ViewPicture model={model} colours={colours} view={frame({ points: [] }, size, 'flat')} />;

  const view = frameArc(leg, size, inset, process.env.EXPO_OS === 'web' ? 0 : leastTiledScale(size));
  return (
    <View aria-hidden style={size}>
      {view.shape === 'flat' ? (
        <MapView still label={label} model={model} focus={focusOfArc(leg)} focusKey={leg.route} inset={inset} />
      ) : (
        <ViewPicture model={model} colours={colours} view={view} />
      )}
      <Plane leg={leg} view={view} />
    </View>
  );
}

/** The whole of one flight's arc. It fills its parent and takes no touches. */
export function FlightMap(props: Props): ReactNode {
  const label = `The route from ${props.leg.from.city} to ${props.leg.to.city}`;
  return (
    <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <Sized>{(size) => <SizedFlightMap {...props} label={label} size={size} />}</Sized>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  plane: {
    position: 'absolute',
    width: PLANE_SIZE,
    height: PLANE_SIZE,
    margin: -PLANE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colours.card,
    borderRadius: CORNERS.pill,
    backgroundColor: colours.primary,
  },
}));
