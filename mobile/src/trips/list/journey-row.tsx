import type { Log } from '@godwit/core/flights';
import { formatCount, formatDateRange, joinDetails } from '@godwit/core/format';
import { findJourneys, type Journey, tripFor } from '@godwit/core/trips';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '@/components/chips';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { Row } from '@/components/stack';
import { attempt, showToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useData } from '@/data/context';
import { newId } from '@/device/ids';
import { createRemembered } from '@/device/remembered';

import { linking, openTrip } from '../actions';

const ROOM_FOR_WORDS = 380;

const useDismissed = createRemembered<Record<string, boolean | undefined>>('dismissed-journeys', {});

export const journeyKey = ([{ flight }]: Journey): string => flight.id;

function dismiss(journey: Journey): void {
  const set = (dismissed: boolean): void => useDismissed.setState({ [journeyKey(journey)]: dismissed });
  set(true);
  showToast('Suggestion dismissed', { label: 'Undo', onPress: () => set(false) });
}

/** The journeys in the log that could be trips, less those dismissed on this device. */
export function useJourneys(log: Log): Journey[] {
  const dismissed = useDismissed();
  return findJourneys(log).filter((journey) => !dismissed[journeyKey(journey)]);
}

export function JourneyRow({ journey }: { journey: Journey }): ReactNode {
  const { saveAll } = useData();
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= ROOM_FOR_WORDS;
  const trip = tripFor(journey);
  const label = `Make trip: ${trip.name}`;
  const { run } = useAction(() =>
    attempt(async () => {
      const id = newId();
      await saveAll([{ entity: 'trips', record: { id, ...trip } }, ...linking(journey, id)]);
      showToast(`${trip.name} is now a trip`, { label: 'Open', onPress: () => openTrip(id) });
    }),
  );
  return (
    <ListRow
      title={trip.name}
      detail={joinDetails(formatDateRange(trip.startDate, trip.endDate), formatCount(journey.length, 'flight'))}
      style={styles.row}
      trailing={
        <Row>
          {roomy ? (
            <Chip label="Make trip" aria-label={label} onPress={run} />
          ) : (
            <IconButton icon="plus" label={label} onPress={run} />
          )}
          <IconButton
            kind="bare"
            icon="x"
            colour="secondary"
            label={`Dismiss ${trip.name}`}
            onPress={() => dismiss(journey)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ row: { paddingRight: 2, gap: 8 } });
