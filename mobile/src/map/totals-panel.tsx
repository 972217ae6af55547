import type { Leg } from '@godwit/core/flights';
import { formatDate, inUnits } from '@godwit/core/format';
import { totalsOf } from '@godwit/core/stats';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Figures } from '@/components/figures';
import { Glass } from '@/components/glass';
import { IconButton } from '@/components/icon-button';
import { Slider } from '@/components/slider';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useUnits } from '@/data/units';
import { CORNERS } from '@/theme/tokens';

import type { Replaying } from './use-replay';

const MOST_STEPS = 400;

type Props = {
  flown: Leg[];
  replay: Replaying;
  /** Shown beside the play button while nothing plays. */ children: ReactNode;
};

/** The map's resting panel: the totals of what is shown, and the replay. */
export function TotalsPanel({
  flown,
  replay: { moment, share, playing, toggle, seek, stop },
  children,
}: Props): ReactNode {
  const units = useUnits();
  const whole = totalsOf(flown);
  const totals = moment?.totals ?? whole;
  const date = moment && formatDate(moment.leg.flight.date, moment.leg.flight.datePrecision);
  return (
    <Glass role="region" aria-label="Totals" style={styles.panel}>
      <Figures
        figures={[
          [totals.flights, 'flight'],
          [inUnits(totals.distanceKm, units), units, units],
          [totals.airports, 'airport'],
          [totals.countries, 'country', 'countries'],
        ]}
      />
      <Row gap={12} style={styles.controls}>
        <IconButton
          kind="filled"
          icon={playing ? 'pause' : 'play'}
          label={playing ? 'Pause the replay' : 'Replay your flights'}
          disabled={flown.length === 0}
          onPress={toggle}
        />
        {date === undefined ? (
          children
        ) : (
          <>
            <Column grow>
              <Text size="label" weight={600} style={styles.date}>
                {date}
              </Text>
              <Slider
                label="Replay position"
                valueText={date}
                value={share}
                step={1 / Math.min(flown.length, MOST_STEPS)}
                onChange={seek}
              />
            </Column>
            <IconButton icon="x" label="End the replay" onPress={stop} />
          </>
        )}
      </Row>
    </Glass>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 20, paddingTop: 16, paddingBottom: 12, gap: 10, borderRadius: CORNERS.panel },
  controls: { minHeight: 52 },
  date: { marginBottom: -12 },
});
