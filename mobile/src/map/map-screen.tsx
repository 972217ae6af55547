import { filterLog, type Log } from '@godwit/core/flights';
import { formatCount, formatNumber } from '@godwit/core/format';
import { focusOf, isLit, mapOf, type Selection } from '@godwit/core/map';
import { type FlightFilter, isFiltering } from '@godwit/core/timeline';
import { router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Fab } from '@/components/fab';
import { MapView } from '@/components/map/map-view';
import type { MapHandle } from '@/components/map/map-view.types';
import { Row } from '@/components/stack';
import { useRecords } from '@/data/records';
import { addFlight, openFlight } from '@/flights/actions';
import { NoFlights } from '@/flights/no-flights';
import { PhotoGroupPanel } from '@/photos/photo-group-panel';
import { togglePhotoPins, useMapPhotos } from '@/photos/use-map-photos';
import { useIsAtLeast, useIsWideBrowser } from '@/theme/layout';
import { themedStyles } from '@/theme/theme';
import { openTrip } from '@/trips/actions';

import { findAirport } from './airport-finder';
import { FilterPills, Pill } from './filter-pills';
import { MapButtons, useShape } from './map-buttons';
import { SelectionPanel } from './selection-panel';
import { TotalsPanel } from './totals-panel';
import { useReplay } from './use-replay';
import { useShownFlights } from './use-shown-flights';
import { YearBars } from './year-bars';

const PILLS_HEIGHT = 60;
const BUTTONS_WIDTH = 60;
const PANEL_HEIGHT = 150;

const chosenFlights = (log: Log, selection: Selection | undefined): Log =>
  filterLog(log, (leg) => isLit({ id: leg.route, from: leg.from, to: leg.to }, selection));

export function MapScreen(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const wide = useIsAtLeast('tablet');
  const hasSidebar = useIsWideBrowser();
  const shape = useShape();
  const map = useRef<MapHandle>(null);
  const { log, filter, shown, everyYear, model, opening } = useShownFlights();
  // Large text makes the panel taller, and the floating button stays above it.
  const [panelTop, setPanelTop] = useState(PANEL_HEIGHT);
  const [picked, setPicked] = useState<Selection>();
  // The airport that was last searched for, which the map moves to.
  const [sought, setSought] = useState<Selection & { turn: number }>();

  const replay = useReplay(shown.flown);
  const photos = useMapPhotos(filter);
  const hasPhotos = useRecords('photos').length > 0;
  const groupOpen = photos.group.length > 0;
  const chosen = picked && chosenFlights(shown, picked);
  const selection = chosen?.legs.length && !groupOpen ? picked : undefined;
  const framedPhotos = isFiltering(filter) || model.airports.length === 0 ? photos.shown : [];
  const focus =
    photos.focus ??
    (chosen && selection === sought ? focusOf(mapOf(chosen)) : { points: [...opening.points, ...framedPhotos] });
  const empty = log.legs.length === 0 && !hasPhotos;
  const panelHeight = PANEL_HEIGHT * (empty && !wide ? 2.6 : groupOpen ? 1.3 : 1);
  const panel = wide ? styles.panel : styles.whole;

  function changeFilter(change: FlightFilter): void {
    photos.closeGroup();
    router.setParams(change);
  }

  function select(next: Selection | undefined): void {
    photos.closeGroup();
    const { legs } = chosenFlights(shown, next);
    if (next?.kind === 'route' && legs.length === 1) openFlight(legs[0]);
    else if (next?.kind === 'marker' && filter.trip) openTrip(filter.trip);
    else setPicked(next);
  }

  function seek(id: number): void {
    const airport = { kind: 'airport', id, turn: (sought?.turn ?? 0) + 1 } as const;
    photos.closeGroup();
    setPicked(airport);
    setSought(airport);
  }

  return (
    <View style={styles.screen}>
      <MapView
        ref={map}
        label={`Map of ${formatCount(model.routes.length, 'route')} between ${formatCount(model.airports.length, 'airport')}`}
        model={replay.moment?.model ?? model}
        focus={focus}
        focusKey={JSON.stringify([filter, sought?.turn, photos.turn, model.airports.length, framedPhotos.length])}
        inset={{ top: top + PILLS_HEIGHT, bottom: panelHeight, right: groupOpen ? BUTTONS_WIDTH : 0 }}
        shape={shape}
        playing={replay.playing}
        selection={selection}
        onSelect={select}
        pins={replay.moment ? undefined : photos.pins}
      />
      {empty ? (
        <ScrollView style={[styles.panels, styles.panel, styles.firstRun]}>
          <NoFlights />
        </ScrollView>
      ) : (
        <>
          <View style={[styles.pills, { top }]}>
            <FilterPills log={log} filter={filter} onChange={changeFilter}>
              {photos.count > 0 && (
                <Pill
                  role="switch"
                  aria-checked={photos.shown.length > 0}
                  aria-label={`Show ${formatCount(photos.count, 'photo')}`}
                  label={formatNumber(photos.count)}
                  icon={photos.shown.length > 0 ? 'image' : 'eye-off'}
                  iconFirst
                  onPress={togglePhotoPins}
                />
              )}
            </FilterPills>
          </View>
          <MapButtons
            style={{ position: 'absolute', top: top + 14, right: 16 }}
            onZoom={(ratio) => map.current?.zoomBy(ratio)}
            onFind={() => findAirport({ airports: model.airports, onPick: seek })}
          />
          <Row
            gap={12}
            align="flex-end"
            style={[styles.panels, styles.apart]}
            onLayout={({ nativeEvent }) =>
              setPanelTop((last) => (nativeEvent.layout.height > 0 ? nativeEvent.layout.height + 12 : last))
            }
          >
            {(wide || !(selection || groupOpen)) && (
              <View style={panel}>
                <TotalsPanel flown={shown.flown} replay={replay}>
                  <YearBars flown={everyYear} chosen={filter.year} onChoose={(next) => changeFilter({ year: next })} />
                </TotalsPanel>
              </View>
            )}
            {selection && chosen && (
              <View style={panel}>
                <SelectionPanel
                  selection={selection}
                  legs={chosen.legs}
                  log={shown}
                  onClose={() => setPicked(undefined)}
                />
              </View>
            )}
            {groupOpen && (
              <View style={panel}>
                <PhotoGroupPanel photos={photos.group} onClose={photos.closeGroup} />
              </View>
            )}
          </Row>
          {!hasSidebar && !selection && !groupOpen && (
            <Fab label="Add flight" bottom={wide ? undefined : panelTop + 12} onPress={addFlight} />
          )}
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  pills: { position: 'absolute', left: 0, right: BUTTONS_WIDTH, pointerEvents: 'box-none' },
  panels: { position: 'absolute', left: 12, right: 12, bottom: 12, pointerEvents: 'box-none' },
  panel: { flex: 1, maxWidth: 400 },
  whole: { flex: 1 },
  apart: { justifyContent: 'space-between' },
  firstRun: { maxHeight: '94%', borderRadius: 20, boxShadow: colours.floatShadow },
}));
