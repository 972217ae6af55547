import type { Point } from '@godwit/core/geo';
import { type Dot, layOut, type MapModel, type Selection, type View as MapFrame } from '@godwit/core/map';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Marker } from '@/device/google-maps';
import { themedStyles, useColours } from '@/theme/theme';
import { CORNERS, TYPE } from '@/theme/tokens';

import { Text } from '../text';
import { toCoordinate } from './google-lines';
import type { Pin } from './map-view.types';

const MIDDLE = { x: 0.5, y: 0.5 };
const FOOT = { x: 0.5, y: 1 };
// Stopping too soon after layout freezes a blank or cropped picture.
const SETTLE_MS = 300;
const RING = 2;

type StillProps = {
  point: Point;
  label: string;
  width: number;
  height: number;
  zIndex: number;
  anchor?: typeof MIDDLE;
  loaded?: boolean;
  onPress: () => void;
  children: ReactNode;
};

/** A marker is one view of a fixed size, which the map stops watching once it is drawn. */
function StillMarker({
  point,
  label,
  width,
  height,
  zIndex,
  anchor = MIDDLE,
  loaded = true,
  onPress,
  children,
}: StillProps): ReactNode {
  const styles = useStyles();
  const [laidOut, setLaidOut] = useState(false);
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (!laidOut || !loaded) return undefined;
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [laidOut, loaded]);
  return (
    <Marker
      testID="marker"
      accessibilityLabel={label}
      coordinate={toCoordinate(point)}
      anchor={anchor}
      zIndex={zIndex}
      tracksViewChanges={!settled}
      onPress={onPress}
    >
      <View collapsable={false} onLayout={() => setLaidOut(true)} style={[styles.centred, { width, height }]}>
        {children}
      </View>
    </Marker>
  );
}

export function GooglePin({ pin }: { pin: Pin }): ReactNode {
  const [loaded, setLoaded] = useState(false);
  return (
    <StillMarker
      point={pin}
      label={pin.label}
      width={pin.size}
      height={pin.size}
      zIndex={3}
      anchor={FOOT}
      loaded={loaded}
      onPress={pin.onPress}
    >
      {pin.draw(() => setLoaded(true))}
    </StillMarker>
  );
}

const offsetOf = ({ at, label }: Dot): number[] =>
  label ? [Math.round(label.at[0] - at[0]), Math.round(label.at[1] - at[1])] : [0, 0];

function DotMarker({
  dot,
  point,
  chosen,
  onPress,
}: {
  dot: Dot;
  point: Point;
  chosen: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const { kind, radius, number, label } = dot;
  const across = 2 * (radius + RING);
  const [dx, dy] = offsetOf(dot);
  // The dot stays in the middle, so the view reaches as far on each side as its label does on one.
  const textWidth = label ? label.width + 8 : 0;
  const width = Math.ceil(Math.max(across, 2 * Math.abs(dx) + textWidth));
  const height = Math.ceil(Math.max(across, label ? 2 * Math.abs(dy) + TYPE.tag.lineHeight : 0));
  return (
    <StillMarker
      point={point}
      label={label?.text ?? kind}
      width={width}
      height={height}
      zIndex={kind === 'marker' ? 2 : 1}
      onPress={onPress}
    >
      <View
        style={[
          styles.centred,
          styles.disc,
          { width: across, height: across },
          (chosen || (kind === 'marker' && !number)) && styles.chosen,
        ]}
      >
        {number !== undefined && (
          <Text size="tag" colour="card" allowFontScaling={false}>
            {number}
          </Text>
        )}
      </View>
      {label && (
        <Text
          size="tag"
          weight={kind === 'airport' ? 'mono' : 600}
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.label,
            { width: textWidth, left: (width - textWidth) / 2 + dx, top: (height - TYPE.tag.lineHeight) / 2 + dy },
          ]}
        >
          {label.text}
        </Text>
      )}
    </StillMarker>
  );
}

type Props = {
  model: MapModel;
  view: MapFrame;
  selection?: Selection;
  onSelect?: (selection: Selection | undefined) => void;
};

/** The airports and numbered markers in sight, named where there is room. */
export function GoogleDots({ model, view, selection, onSelect }: Props): ReactNode {
  const { scheme } = useColours();
  const dots = new Map(layOut(model, view, selection).dots.map((dot) => [dot.selection?.id, dot]));
  return [...model.airports, ...(model.markers ?? [])].map((point) => {
    const dot = dots.get(point.id);
    if (!dot) return null;
    const chosen = point.id === selection?.id;
    // A marker shows a new look only when it is mounted again.
    const look = [point.id, scheme, chosen, Math.round(dot.radius), dot.number, dot.label?.text, ...offsetOf(dot)].join(
      ' ',
    );
    return <DotMarker key={look} dot={dot} point={point} chosen={chosen} onPress={() => onSelect?.(dot.selection)} />;
  });
}

const useStyles = themedStyles((colours) => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: CORNERS.pill, borderWidth: RING, borderColor: colours.card, backgroundColor: colours.primary },
  chosen: { backgroundColor: colours.amber },
  label: { position: 'absolute', textAlign: 'center', textShadowColor: colours.land, textShadowRadius: 2 },
}));
