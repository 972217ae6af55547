import { filterLog, type Log, yearsOf } from '@godwit/core/flights';
import { formatCount } from '@godwit/core/format';
import { focusOf, isLit, mapOf, type Selection } from '@godwit/core/map';
import { type FlightFilter, isFiltering } from '@godwit/core/timeline';
import { router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Fab } from '@/components/fab';
import { MapView } from '@/components/map/map-view';
import type { MapHandle } from '@/components/map/map-view.types';
import { Row } from '@/components/stack';
import { useRecords } from '@/data/records';
import { addFlight, openFlight } from '@/flights/actions';
import { NoFlights } from '@/flights/no-flights';
import { PhotoGroupPanel } from '@/photos/photo-group-panel';
import { useMapPhotos } from '@/photos/use-map-photos';
import { useIsAtLeast, useIsWideBrowser } from '@/theme/layout';
import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';
import { openTrip } from '@/trips/actions';

import { findAirport } from './airport-finder';
import { FilterPills } from './filter-pills';
import { MapButtons } from './map-buttons';
import { SelectionPanel } from './selection-panel';
import { TotalsPanel } from './totals-panel';
import { useFraming } from './use-framing';
import { useReplay } from './use-replay';
import { useShape } from './use-shape';
import { USUAL_SHARE, useShownFlights } from './use-shown-flights';
import { YearBars } from './year-bars';

const PILLS_HEIGHT = 60;
const BUTTONS_WIDTH = 60;
const PANEL_MARGIN = 12;
const PANEL_WIDTH = 400;
/** With the totals at the usual size of text, so that the map opens where it will stay. */
const USUAL_FOOT = 150;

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
  const replay = useReplay(shown.flown, JSON.stringify(filter));
  const photos = useMapPhotos(filter);
  const empty = useRecords('photos').length === 0 && log.legs.length === 0;
  // How far up the map its panels reach.
  const [foot, setFoot] = useState(USUAL_FOOT);
  const [picked, setPicked] = useState<
    Selection & { /** Found by name, so it may be out of sight. */ sought?: true }
  >();

  const groupOpen = photos.group.length > 0;
  const chosen = picked && chosenFlights(shown, picked);
  const selection = chosen?.legs.length && !groupOpen ? picked : undefined;
  const covered = selection !== undefined || groupOpen;
  // A wide map has room for its panels in its corners. On a narrow one they take the room that the map had.
  const framedSelection = !wide || selection?.sought ? selection : undefined;
  const right = wide && framedSelection ? PANEL_WIDTH : groupOpen ? BUTTONS_WIDTH : 0;
  const bottom = wide ? USUAL_FOOT : Math.max(foot, USUAL_FOOT);
  const framedPhotos = isFiltering(filter) || model.airports.length === 0 ? photos.shown : [];
  const focus =
    photos.focus ??
    (chosen && framedSelection
      ? focusOf(mapOf(chosen), USUAL_SHARE)
      : { points: [...opening.points, ...framedPhotos] });
  const framing = useFraming(
    [filter, photos.turn, model.airports.length, framedPhotos.length],
    !wide && [selection?.id, bottom],
  );
  const panel = wide ? styles.panel : styles.whole;

  function measureFoot({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setFoot(Math.round(layout.height) + PANEL_MARGIN);
  }

  // The map stays on the photos that it closed in on, so that their neighbours can be opened next.
  function closeGroup(): void {
    if (groupOpen) framing.onMoved();
    photos.closeGroup();
  }

  function changeFilter(change: FlightFilter): void {
    photos.closeGroup();
    router.setParams(change);
  }

  function select(next: typeof picked): void {
    closeGroup();
    const { legs } = chosenFlights(shown, next);
    if (next) replay.stop();
    if (next?.kind === 'route' && legs.length === 1) openFlight(legs[0]);
    else if (next?.kind === 'marker' && filter.trip) openTrip(filter.trip);
    else setPicked(next);
  }

  function seek(id: number): void {
    select({ kind: 'airport', id, sought: true });
    framing.reframe();
  }

  return (
    <View style={styles.screen}>
      <MapView
        ref={map}
        label={`Map of ${formatCount(model.routes.length, 'route')} between ${formatCount(model.airports.length, 'airport')}`}
        model={replay.moment?.model ?? model}
        focus={focus}
        focusKey={framing.focusKey}
        inset={{ top: top + PILLS_HEIGHT, bottom, right }}
        shape={shape}
        playing={replay.playing}
        selection={selection}
        onSelect={select}
        onMoved={framing.onMoved}
        pins={replay.moment || selection ? undefined : photos.pins}
      />
      {empty ? (
        <ScrollView style={[styles.panels, styles.panel, styles.firstRun]} onLayout={measureFoot}>
          <NoFlights />
        </ScrollView>
      ) : (
        <>
          <View style={[styles.pills, { top }]}>
            <FilterPills log={log} filter={filter} photos={photos} onChange={changeFilter} />
          </View>
          <MapButtons
            style={{ position: 'absolute', top: top + 14, right: 16 }}
            framing={framing}
            onZoom={(ratio) => map.current?.zoomBy(ratio)}
            onFind={() => findAirport({ airports: model.airports, onPick: seek })}
          />
          <Row gap={12} align="flex-end" style={[styles.panels, styles.apart]} onLayout={measureFoot}>
            {(wide || !covered) && (
              <View style={panel}>
                <TotalsPanel
                  log={shown}
                  replay={replay}
                  bars={
                    yearsOf(everyYear).length > 1 && (
                      <YearBars flown={everyYear} chosen={filter.year} onChoose={(year) => changeFilter({ year })} />
                    )
                  }
                />
              </View>
            )}
            {covered && (
              <View style={panel}>
                {chosen && selection ? (
                  <SelectionPanel
                    selection={selection}
                    legs={chosen.legs}
                    log={shown}
                    onClose={() => setPicked(undefined)}
                  />
                ) : (
                  <PhotoGroupPanel photos={photos.group} onClose={closeGroup} />
                )}
              </View>
            )}
          </Row>
          {!hasSidebar && !covered && (
            <Fab label="Add flight" bottom={wide ? undefined : foot + PANEL_MARGIN} onPress={addFlight} />
          )}
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  pills: { position: 'absolute', left: 0, right: BUTTONS_WIDTH, pointerEvents: 'box-none' },
  panels: {
    position: 'absolute',
    left: PANEL_MARGIN,
    right: PANEL_MARGIN,
    bottom: PANEL_MARGIN,
    pointerEvents: 'box-none',
  },
  panel: { flex: 1, maxWidth: PANEL_WIDTH },
  whole: { flex: 1 },
  apart: { justifyContent: 'space-between' },
  firstRun: { maxHeight: '94%', borderRadius: CORNERS.lead, boxShadow: colours.floatShadow },
}));
