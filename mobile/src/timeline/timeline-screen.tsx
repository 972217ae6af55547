import type { Leg } from '@godwit/core/flights';
import { applyFilter, type FlightFilter, isFiltering, prepareSearch, timelineOf } from '@godwit/core/timeline';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/button';
import { Fab } from '@/components/fab';
import { PageHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { SearchBox } from '@/components/search-box';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useLog } from '@/data/log';
import { useRecords } from '@/data/records';
import { addFlight, openFlight } from '@/flights/actions';
import { FlightDetails } from '@/flights/flight-details';
import { NoFlights } from '@/flights/no-flights';
import { countFlights } from '@/flights/descriptions';
import { useIsAtLeast, useIsWideBrowser } from '@/theme/layout';
import { themedStyles } from '@/theme/theme';

import { FilterBar } from './filter-bar';
import { TimelineList } from './timeline-list';

export function TimelineScreen(): ReactNode {
  const styles = useStyles();
  const log = useLog();
  const trips = useRecords('trips');
  const split = useIsAtLeast('split');
  const hasSidebar = useIsWideBrowser();
  const [filter, setFilter] = useState<FlightFilter>({});
  const [filtersOpen, setFiltersOpen] = useState(false);
  const [chosenId, setChosenId] = useState<string>();

  const searching = filter.search !== undefined;
  useEffect(() => {
    const timer = searching ? setTimeout(() => prepareSearch(log), 50) : undefined;
    return () => clearTimeout(timer);
  }, [searching, log]);

  const change = (changed: FlightFilter): void => setFilter((now) => ({ ...now, ...changed }));
  const filtering = isFiltering(filter);
  const found = applyFilter(log, filter, trips);
  const rows = timelineOf(found, filtering ? [] : trips);
  const chosen = split
    ? (found.legs.find(({ flight }) => flight.id === chosenId) ?? found.upcoming[0] ?? found.flown.at(-1))
    : undefined;
  const open = (leg: Leg): void => (split ? setChosenId(leg.flight.id) : openFlight(leg));

  function toggleFilters(): void {
    if (filtersOpen) setFilter(({ search }) => ({ search }));
    setFiltersOpen(!filtersOpen);
  }

  if (log.legs.length === 0 && trips.length === 0) {
    return (
      <Screen header={<PageHeader title="Timeline" />}>
        <NoFlights />
      </Screen>
    );
  }

  const filterButton = (
    <IconButton
      kind={filtersOpen ? 'filled' : 'quiet'}
      icon="sliders"
      label="Filter flights"
      aria-expanded={filtersOpen}
      onPress={toggleFilters}
    />
  );
  const header = (
    <>
      {searching ? (
        <Row gap={8}>
          <Column grow>
            <SearchBox
              label="Search flights"
              placeholder="Place, airline, year, note…"
              value={filter.search ?? ''}
              onChange={(search) => change({ search })}
              onClose={() => change({ search: undefined })}
            />
          </Column>
          {filterButton}
        </Row>
      ) : (
        <PageHeader title="Timeline">
          <IconButton icon="search" label="Search flights" onPress={() => change({ search: '' })} />
          {filterButton}
        </PageHeader>
      )}
      {filtersOpen && <FilterBar log={log} filter={filter} onChange={change} />}
      {filtering && (
        <Row style={styles.result}>
          <Text role="status" size="label" colour="secondary" style={styles.count}>
            {found.legs.length > 0
              ? countFlights(found.legs, log.today)
              : 'No flights match. Try fewer words or filters.'}
          </Text>
          {found.legs.length > 0 && (
            <Button
              kind="text"
              compact
              icon="globe"
              label="Show on map"
              onPress={() => router.navigate({ pathname: '/', params: filter })}
            />
          )}
        </Row>
      )}
    </>
  );

  return (
    <Row grow align="stretch">
      <Column grow style={split && styles.list}>
        <Screen scroll={false} header={header} footer={!hasSidebar && <Fab label="Add flight" onPress={addFlight} />}>
          <TimelineList
            log={log}
            rows={rows}
            topKey={JSON.stringify(filter)}
            selectedId={chosen?.flight.id}
            onPress={open}
          />
        </Screen>
      </Column>
      {chosen && <FlightDetails leg={chosen} />}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  list: { maxWidth: 480, borderRightWidth: 1, borderRightColor: colours.divider },
  result: { minHeight: 40 },
  count: { flex: 1 },
}));
