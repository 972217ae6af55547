import { formatCount, formatDateAs, joinDetails } from '@godwit/core/format';
import type { Focus, Selection } from '@godwit/core/map';
import { describeStay, type Itinerary, mapOfItinerary } from '@godwit/core/trips';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glass } from '@/components/glass';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { MapView } from '@/components/map/map-view';
import type { MapHandle, MapViewProps } from '@/components/map/map-view.types';
import { MAP_CORNER, ZoomButtons } from '@/components/map/zoom-buttons';
import { MapBox } from '@/components/place/mini-map';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useDismiss } from '@/components/use-dismiss';
import { CORNERS } from '@/theme/tokens';

import { editAttraction, editStop } from './actions';

const PANEL_HEIGHT = 84;
/** The least that is shown round one point, and round several. */
const SPAN_KM = { one: 120, several: 4 };

function framing(itinerary: Itinerary): { focus: Focus; focusKey: string } {
  const points = (mapOfItinerary(itinerary).markers ?? []).map(({ lat, lon }) => ({ lat, lon }));
  return {
    focus: { points, spanKm: SPAN_KM[points.length > 1 ? 'several' : 'one'] },
    focusKey: JSON.stringify(points),
  };
}

function showing(itinerary: Itinerary, closeUp?: string): Pick<MapViewProps, 'model' | 'label'> {
  const model = mapOfItinerary(itinerary, closeUp);
  const stops = itinerary.stays.length;
  const pins = (model.markers?.length ?? 0) - stops;
  return { model, label: `Map of ${formatCount(stops, 'stop')} and ${formatCount(pins, 'attraction')}` };
}

export function MapPreview({ itinerary, onPress }: { itinerary: Itinerary; onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label="Open the itinerary’s map" shrink={0.98} onPress={onPress}>
      <MapBox>
        <MapView still inset={{ right: 28 }} {...showing(itinerary)} {...framing(itinerary)} />
        <Glass style={styles.expand}>
          <Icon name="maximize-2" size={14} />
        </Glass>
      </MapBox>
    </Touchable>
  );
}

/** Numbered stops and attraction pins. Choosing a stop closes in on its attractions. */
export function ItineraryMap({ itinerary }: { itinerary: Itinerary }): ReactNode {
  const foot = Math.max(useSafeAreaInsets().bottom, 12);
  const map = useRef<MapHandle>(null);
  const [selection, setSelection] = useState<Selection>();
  const isChosen = ({ id }: { id: string }): boolean => id === selection?.id;
  const stay = itinerary.stays.find((other) => isChosen(other) || other.attractions.some(isChosen));
  const attraction = stay?.attractions.find(isChosen);
  const hint = itinerary.stays.length > 0 ? 'Choose a stop to see its plans.' : 'Your stops will show here.';
  const detail = attraction
    ? joinDetails(attraction.day && formatDateAs(attraction.day, 'EEE d MMM'), attraction.placeId ?? stay?.city)
    : stay && (describeStay(stay) || `Stop ${stay.number}`);
  useDismiss(stay !== undefined, () => setSelection(undefined));

  return (
    <View style={styles.fill}>
      <MapView
        ref={map}
        {...showing(itinerary, stay?.id)}
        {...framing(stay ? { stays: [stay], homeward: [] } : itinerary)}
        inset={{ top: 24, right: 24, bottom: foot + PANEL_HEIGHT, left: 24 }}
        selection={selection}
        onSelect={setSelection}
      />
      <ZoomButtons style={MAP_CORNER} onZoom={(ratio) => map.current?.zoomBy(ratio)} />
      <Glass style={[styles.panel, { bottom: foot }]}>
        <Column grow aria-live="polite">
          {stay && (
            <Text weight={600} numberOfLines={1}>
              {attraction?.name ?? stay.city}
            </Text>
          )}
          <Text size="label" colour="secondary" numberOfLines={2}>
            {detail ?? hint}
          </Text>
        </Column>
        {stay && (
          <>
            <IconButton
              icon="edit-2"
              label={attraction ? 'Edit attraction' : 'Edit stop'}
              onPress={() => (attraction ? editAttraction(attraction.id) : editStop(stay.id))}
            />
            <IconButton icon="x" label="Show every stop" onPress={() => setSelection(undefined)} />
          </>
        )}
      </Glass>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  expand: { position: 'absolute', top: 8, right: 8, padding: 8, borderRadius: CORNERS.pill },
  panel: {
    position: 'absolute',
    left: 12,
    right: 12,
    padding: 12,
    paddingLeft: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: CORNERS.panel,
  },
});
