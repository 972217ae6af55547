import { type Leg, serviceLabel } from '@godwit/core/flights';
import {
  formatCountdown,
  formatDate,
  formatDateAs,
  formatDistance,
  formatDuration,
  joinDetails,
} from '@godwit/core/format';
import type { ReactNode } from 'react';

import { CalendarTile } from '@/components/calendar-tile';
import { Column, Row } from '@/components/stack';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useData } from '@/data/context';
import { useUnits } from '@/data/units';
import { themedStyles } from '@/theme/theme';

import { openFlight, showFlightMenu } from './actions';
import { RouteCodes } from './route-codes';

type Props = {
  leg: Leg;
  today: string;
  /** Set under a month's heading, where the tile has room for the weekday and the year goes without saying. */
  inMonth?: boolean;
  selected?: boolean;
  /** Opens Flight Detail by default. */
  onPress?: (leg: Leg) => void;
  /** Opens the flight's menu by default. */
  onLongPress?: (leg: Leg) => void;
  /** Shown under the details. */
  children?: ReactNode;
};

function tileOf({ flight: { date, datePrecision }, year }: Leg, inMonth?: boolean): { top: string; main: string } {
  if (datePrecision === 'year') return { top: 'In', main: String(year) };
  if (datePrecision === 'month') return { top: formatDateAs(date, 'MMM'), main: String(year) };
  return { top: formatDateAs(date, inMonth ? 'EEE' : 'MMM'), main: String(Number(date.slice(8))) };
}

export function FlightRow({
  leg,
  today,
  inMonth,
  selected,
  onPress = openFlight,
  onLongPress,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const data = useData();
  const units = useUnits();
  const { flight, from, to } = leg;
  const upcoming = flight.date > today;
  const cities = `${from.city} to ${to.city}`;
  const details = joinDetails(!inMonth && !upcoming && String(leg.year), serviceLabel(leg));
  const showActions = (): void => (onLongPress ? onLongPress(leg) : showFlightMenu(data, leg));

  return (
    <Touchable
      aria-label={[
        `${from.code} to ${to.code}`,
        cities,
        formatDate(flight.date, flight.datePrecision),
        serviceLabel(leg),
      ]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint="Press and hold for more actions"
      onPress={() => onPress(leg)}
      onLongPress={showActions}
      shrink={1}
      style={[styles.row, selected && styles.selected]}
      activeStyle={styles.selected}
    >
      <CalendarTile {...tileOf(leg, inMonth)} />
      <Column grow>
        <Row gap={8}>
          <Column grow>
            <RouteCodes leg={leg} />
          </Column>
          {upcoming ? (
            <Tag label={formatCountdown(today, flight.date)} />
          ) : (
            <Text size="detail" colour="secondary">
              {flight.durationMin === null ? '' : formatDuration(flight.durationMin, 'short')}
            </Text>
          )}
        </Row>
        <Row gap={8}>
          <Text size="detail" numberOfLines={1} style={styles.cities}>
            {cities}
          </Text>
          {!upcoming && (
            <Text size="detail" colour="secondary">
              {formatDistance(flight.distanceKm, units)}
            </Text>
          )}
        </Row>
        {details !== '' && (
          <Text size="detail" colour="secondary" numberOfLines={1}>
            {details}
          </Text>
        )}
        {children}
      </Column>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    outlineOffset: -2,
  },
  selected: { backgroundColor: colours.quiet },
  cities: { flex: 1 },
}));
