import {
  CABIN_LABELS,
  estimateMinutes,
  type Leg,
  REASON_LABELS,
  SEAT_POSITION_LABELS,
  timeChangeOf,
  timingOf,
} from '@godwit/core/flights';
import { formatDate, formatDistance, formatDuration, formatSign, joinDetails } from '@godwit/core/format';
import type { Units } from '@godwit/core/records';
import { type Airport, shortAirportName } from '@godwit/core/reference';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { DashedLine } from '@/components/dashed-line';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useUnits } from '@/data/units';
import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

const NOTCH = 20;

function factsOf(leg: Leg, units: Units): [label: string, value: string][] {
  const { distanceKm, seat, seatPosition, cabin, aircraft, registration, reason } = leg.flight;
  const change = timeChangeOf(leg);
  const facts: [string, string | null][] = [
    ['Distance', formatDistance(distanceKm, units)],
    ['Seat', joinDetails(seat, seatPosition && SEAT_POSITION_LABELS[seatPosition])],
    ['Class', cabin && CABIN_LABELS[cabin]],
    ['Aircraft', aircraft],
    ['Registration', registration],
    ['Time change', change ? formatSign(change) + formatDuration(Math.abs(change)) : null],
    ['Reason', reason && REASON_LABELS[reason]],
  ];
  return facts.filter((fact): fact is [string, string] => Boolean(fact[1]));
}

function End({
  airport,
  time,
  day = 0,
  side,
}: {
  airport: Airport;
  time: string | null;
  day?: number;
  side: 'left' | 'right';
}): ReactNode {
  const align = { textAlign: side };
  const name = shortAirportName(airport);
  return (
    <Column grow>
      {time !== null && (
        <Text size="title" style={align}>
          {time}
          {day !== 0 && (
            <Text size="label" weight={600} colour="amberText">{` ${formatSign(day)}${Math.abs(day)}`}</Text>
          )}
        </Text>
      )}
      <Text size="label" weight={500} style={align}>
        {airport.city}
      </Text>
      {name !== airport.city && (
        <Text size="detail" colour="secondary" style={align}>
          {name}
        </Text>
      )}
    </Column>
  );
}

export function Ticket({ leg }: { leg: Leg }): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const { flight, from, to, airline } = leg;
  const timing = timingOf(flight);
  const duration =
    flight.durationMin === null
      ? `About ${formatDuration(Math.round(estimateMinutes(flight.distanceKm) / 5) * 5, 'short')}`
      : formatDuration(flight.durationMin);

  return (
    <Card style={styles.ticket}>
      <Column gap={4} style={styles.part}>
        <Row wrap align="baseline" style={styles.heading}>
          <Text role="heading" weight={600} style={styles.service}>
            {joinDetails(airline, flight.flightNumber) || 'Flight'}
          </Text>
          <Text size="label" colour="secondary">
            {formatDate(flight.date, flight.datePrecision)}
          </Text>
        </Row>
        <Row gap={8}>
          <Text size="hero" weight="mono">
            {from.code}
          </Text>
          <Column grow>
            <Row gap={6}>
              <DashedLine colour="primaryFaded" dash={2} />
              <Icon name="plane" colour="primary" />
              <DashedLine colour="primaryFaded" dash={2} />
            </Row>
            <Text size="detail" colour="secondary" style={styles.centred}>
              {duration}
            </Text>
          </Column>
          <Text size="hero" weight="mono">
            {to.code}
          </Text>
        </Row>
        <Row gap={16} align="flex-start">
          <End airport={from} time={flight.depLocal} side="left" />
          <End
            airport={to}
            time={flight.arrLocal}
            day={typeof timing === 'object' ? timing.arrivalDay : 0}
            side="right"
          />
        </Row>
      </Column>
      <Row gap={4} style={styles.tear}>
        <View style={styles.notch} />
        <DashedLine colour="divider" dash={6} />
        <View style={styles.notch} />
      </Row>
      <Row wrap align="flex-start" style={[styles.part, styles.facts]}>
        {factsOf(leg, units).map(([label, value]) => (
          <Column key={label} style={styles.fact}>
            <Text size="detail" colour="secondary">
              {label}
            </Text>
            <Text weight={600}>{value}</Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  ticket: { borderRadius: CORNERS.lead },
  part: { paddingHorizontal: 20, paddingTop: 18, paddingBottom: 8 },
  heading: { paddingBottom: 12, columnGap: 12 },
  service: { flexGrow: 1, flexShrink: 1 },
  centred: { textAlign: 'center' },
  tear: { overflow: 'hidden' },
  notch: {
    width: NOTCH,
    height: NOTCH,
    marginHorizontal: -NOTCH / 2,
    zIndex: 1,
    borderRadius: CORNERS.pill,
    backgroundColor: colours.scheme === 'light' ? colours.quiet : colours.page,
  },
  facts: { paddingTop: 8, paddingBottom: 20, paddingRight: 8, rowGap: 14 },
  fact: { width: '50%', paddingRight: 12 },
}));
