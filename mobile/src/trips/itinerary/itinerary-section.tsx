import { formatDateAs, joinDetails } from '@godwit/core/format';
import { daysOf, itineraryOn } from '@godwit/core/trips';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useToday } from '@/data/today';
import { useIsAtLeast } from '@/theme/layout';
import { themedStyles } from '@/theme/theme';

import { SectionActions } from '../detail/section-actions';
import { SectionScroller } from '../detail/section-scroller';
import { useTrip } from '../detail/trip-context';
import { addStop } from './actions';
import { DayPicker } from './day-picker';
import { ItineraryMap, MapPreview } from './itinerary-map';
import { Plan } from './plan';
import { useItinerary } from './use-itinerary';

const EMPTY = {
  icon: 'map-pin',
  title: 'No stops yet',
  message: 'Add the places on this trip in order, then what to see and do at each.',
} as const;

const chooseDay = (day = 'all'): void => router.setParams({ day });

export function ItinerarySection(): ReactNode {
  const styles = useStyles();
  const rail = useIsAtLeast('desktop');
  const split = useIsAtLeast('split');
  const today = useToday();
  const trip = useTrip();
  const whole = useItinerary(trip.id);
  const { day: asked = today } = useLocalSearchParams<{ day?: string }>();

  const add = { label: 'Add stop', onPress: () => addStop(trip.id) };

  if (whole.stays.length === 0) {
    return (
      <SectionScroller>
        <SectionActions empty={EMPTY} add={add} />
        {whole.homeward.length > 0 && <Plan whole={whole} shown={whole} />}
      </SectionScroller>
    );
  }

  const dates = daysOf(trip, whole, today);
  const day = dates.find((date) => date === asked);
  const shown = day ? itineraryOn(whole, day) : whole;
  const days = (
    <DayPicker itinerary={whole} dates={dates} today={today} chosen={day} onChoose={chooseDay} rail={rail} />
  );
  const preview = !split && shown.stays.length > 0 && (
    <MapPreview
      itinerary={shown}
      onPress={() => router.push({ pathname: '/trips/map', params: { id: trip.id, day } })}
    />
  );

  return (
    <Row grow align="stretch">
      {rail && days}
      <Column grow>
        <SectionScroller>
          {!rail && days}
          {day === undefined ? (
            preview
          ) : (
            <Row gap={8} style={styles.day}>
              <Text role="heading" aria-level={2} weight={600} style={styles.date}>
                {joinDetails(day === today && 'Today', formatDateAs(day, 'EEE d MMM'))}
              </Text>
              <Button kind="text" compact label="Whole trip" onPress={chooseDay} />
            </Row>
          )}
          {shown.stays.length + shown.homeward.length > 0 ? (
            <Plan key={day} whole={whole} shown={shown} day={day} />
          ) : (
            <Text colour="secondary">Nothing is planned for this day.</Text>
          )}
          {day !== undefined && preview}
          <SectionActions empty={false} add={add} />
        </SectionScroller>
      </Column>
      {split && (
        <View style={styles.map}>
          <ItineraryMap key={day} itinerary={shown.stays.length > 0 ? shown : whole} />
        </View>
      )}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  day: { minHeight: 40, marginVertical: -8 },
  date: { flex: 1 },
  map: { width: '38%', maxWidth: 620, borderLeftWidth: 1, borderLeftColor: colours.divider },
}));
