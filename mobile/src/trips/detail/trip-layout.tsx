import { formatDateRange } from '@godwit/core/format';
import { router, Slot, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InnerHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { MissingScreen } from '@/components/missing-screen';
import { goBack } from '@/components/navigation';
import { columnStyle } from '@/components/screen';
import { useOpenRecord } from '@/data/records';
import { useIsAtLeast } from '@/theme/layout';
import { themedStyles } from '@/theme/theme';

import { useTripMenu } from '../trip-menu';
import { SectionTabs } from './section-tabs';
import { TripContext } from './trip-context';

/** A trip's heading and tabs, around whichever section is open. */
export function TripLayout(): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const wide = useIsAtLeast('desktop');
  const showTripMenu = useTripMenu();
  const trip = useOpenRecord('trips', useLocalSearchParams<{ id: string }>().id);
  if (!trip) return <MissingScreen noun="trip" />;

  const tabs = <SectionTabs tripId={trip.id} segmented={wide} />;
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={wide ? styles.bar : styles.heading}>
        <InnerHeader
          title={trip.name}
          subtitle={formatDateRange(trip.startDate, trip.endDate)}
          onBack={() => goBack('/trips')}
        >
          {wide && tabs}
          <IconButton
            icon="more-horizontal"
            label="Trip actions"
            onPress={() => showTripMenu(trip, () => router.dismissTo('/trips'))}
          />
        </InnerHeader>
        {!wide && tabs}
      </View>
      <TripContext value={trip}>
        <Slot />
      </TripContext>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  heading: { ...columnStyle('content'), paddingTop: 16, gap: 4 },
  bar: {
    minHeight: 72,
    paddingHorizontal: 24,
    paddingVertical: 8,
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
}));
