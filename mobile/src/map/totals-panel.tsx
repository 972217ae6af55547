import type { Leg, Log } from '@godwit/core/flights';
import { formatCount, formatCountdown, formatDate, formatDateRange, inUnits, joinDetails } from '@godwit/core/format';
import { totalsOf } from '@godwit/core/stats/summary';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Figures } from '@/components/figures';
import { Glass } from '@/components/glass';
import { IconButton } from '@/components/icon-button';
import { Slider } from '@/components/slider';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useDismiss } from '@/components/use-dismiss';
import { useUnits } from '@/data/units';
import { CORNERS } from '@/theme/tokens';

import type { Replaying } from './use-replay';

const MOST_STEPS = 400;

const dateOf = ({ flight }: Leg): string => formatDate(flight.date, flight.datePrecision);

/** When flights of one year were flown, as closely as their dates say. */
function datesOf(flown: Leg[]): string {
  const [first, last] = [flown[0], flown[flown.length - 1]];
  const rough = [first, last].some(({ flight }) => (flight.datePrecision ?? 'day') !== 'day');
  return rough ? String(first.year) : formatDateRange(first.flight.date, last.flight.date);
}

function Caption({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <Column grow>
      <Text weight={600}>{title}</Text>
      <Text size="detail" colour="secondary">
        {detail}
      </Text>
    </Column>
  );
}

function NothingFlown({ upcoming, today }: Log): ReactNode {
  const [next] = upcoming;
  return (
    <Row>
      {next ? (
        <Caption
          title={formatCount(upcoming.length, 'upcoming flight')}
          detail={joinDetails(`${next.from.city} to ${next.to.city}`, formatCountdown(today, next.flight.date))}
        />
      ) : (
        <Caption title="No flights here" detail="Add one, or choose another year or trip." />
      )}
    </Row>
  );
}

type Props = { log: Log; replay: Replaying; /** Shown beside the play button while nothing plays. */ bars: ReactNode };

function Flown({ log: { flown }, replay: { moment, share, playing, toggle, seek, stop }, bars }: Props): ReactNode {
  const units = useUnits();
  const whole = totalsOf(flown);
  const totals = moment?.totals ?? whole;
  useDismiss(moment !== undefined, stop);
  return (
    <>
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
          onPress={toggle}
        />
        {moment ? (
          <>
            <Column grow>
              <Text size="label" weight={600} style={styles.date}>
                {dateOf(moment.leg)}
              </Text>
              <Slider
                label="Replay position"
                valueText={dateOf(moment.leg)}
                value={share}
                step={1 / Math.min(flown.length, MOST_STEPS)}
                onChange={seek}
              />
            </Column>
            <IconButton icon="x" label="End the replay" onPress={stop} />
          </>
        ) : (
          bars || <Caption title="Replay" detail={datesOf(flown)} />
        )}
      </Row>
    </>
  );
}

/** The map's resting panel: the totals of what is shown and its replay, or what is still to come. */
export function TotalsPanel(props: Props): ReactNode {
  return (
    <Glass role="region" aria-label="Totals" style={styles.panel}>
      {props.log.flown.length > 0 ? <Flown {...props} /> : <NothingFlown {...props.log} />}
    </Glass>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 20, paddingVertical: 14, gap: 10, borderRadius: CORNERS.panel },
  controls: { minHeight: 52 },
  date: { marginBottom: -12 },
});
