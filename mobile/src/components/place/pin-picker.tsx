import type { Point } from '@godwit/core/geo';
import { clamp, EMPTY_MAP } from '@godwit/core/map';
import { formatPoint, type NamedPoint, nameOfPoint } from '@godwit/core/trips';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip, ChipStrip } from '../chips';
import { MapView } from '../map/map-view';
import type { MapHandle } from '../map/map-view.types';
import { MAP_CORNER, ZoomButtons } from '../map/zoom-buttons';
import { Answers } from '../questions';
import { closeSheet, showSheet } from '../sheet';
import { Column } from '../stack';
import { Text } from '../text';
import { attempt } from '../toast';
import { CentrePin } from './centre-pin';
import { MapBox } from './mini-map';
import { PlaceSearch } from './place-search';
import { useCities } from './use-cities';

const SPAN_KM = 60;
const PIN_SIZE = 40;
/** The height of all that the sheet holds besides the map. */
const CONTROLS_HEIGHT = 440;

type Props = {
  /** Where the map opens. Without it, on the first of the places. */
  start?: Point;
  /** Offered in one tap. */
  places?: NamedPoint[];
  /** If it fails, the person is told. */
  onDrop: (point: Point) => unknown;
};

function PinPicker({ start, places = [], onDrop }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const cities = useCities();
  const map = useRef<MapHandle>(null);
  const [typed, setTyped] = useState('');
  const [point, setPoint] = useState<Point | undefined>(start ?? places[0]);
  // Counts the places chosen by name, since the map follows only those.
  const [jumps, setJumps] = useState(0);

  function goTo(place: Point): void {
    setTyped('');
    setPoint(place);
    setJumps(jumps + 1);
  }

  function drop({ lat, lon }: Point): void {
    closeSheet();
    void attempt(() => onDrop({ lat, lon }));
  }

  // It takes a browser's first focus itself. In the search box, that would raise a keyboard over the map.
  return (
    <Column gap={12} tabIndex={-1} style={styles.picker}>
      <PlaceSearch label="Find a place" placeholder="City or airport" value={typed} onChange={setTyped} onPick={goTo} />
      {places.length > 1 && (
        <ChipStrip label="Places on this trip">
          {places.map((place) => (
            <Chip key={place.name} label={place.name} onPress={() => goTo(place)} />
          ))}
        </ChipStrip>
      )}
      <MapBox height={clamp(height - CONTROLS_HEIGHT, 128, 340)}>
        <MapView
          ref={map}
          label="Map. Move it until the pin is in the right place"
          model={{ ...EMPTY_MAP, pins: point && [{ ...point, size: PIN_SIZE }] }}
          focus={{ points: point ? [point] : [], spanKm: SPAN_KM }}
          focusKey={[jumps, width, height].join()}
          onMoved={setPoint}
        />
        <CentrePin size={PIN_SIZE} />
        <ZoomButtons style={MAP_CORNER} onZoom={(ratio) => map.current?.zoomBy(ratio)} />
      </MapBox>
      <Column aria-live="polite">
        <Text size="label" weight={600} numberOfLines={1}>
          {point ? (nameOfPoint(cities, point) ?? 'This spot') : 'No place yet'}
        </Text>
        <Text size="detail" colour="secondary">
          {point ? formatPoint(point) : 'Move the map under the pin.'}
        </Text>
      </Column>
      <Answers confirm="Drop pin" disabled={!point} onConfirm={() => point && drop(point)} />
    </Column>
  );
}

/** Asks where something is. The pin stays still while the map moves under it. */
export function askForPin({ title, ...picker }: Props & { title: string }): void {
  showSheet({ title, closeLabel: null, content: <PinPicker {...picker} /> });
}

const styles = StyleSheet.create({ picker: { outlineWidth: 0 } });
