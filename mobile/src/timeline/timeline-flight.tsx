import { layoverBetween, type Leg, routeLabel } from '@godwit/core/flights';
import { formatDuration, joinDetails } from '@godwit/core/format';
import type { FlightRow as Entry } from '@godwit/core/timeline';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardSlice } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/stack';
import { SwipeRow } from '@/components/swipe-row';
import { Text } from '@/components/text';
import { attempt } from '@/components/toast';
import { useData } from '@/data/context';
import { deleteFlight, showFlightMenu } from '@/flights/actions';
import { FlightRow } from '@/flights/flight-row';
import { themedStyles } from '@/theme/theme';

type Props = { entry: Entry; today: string; firsts?: string[]; selected: boolean; onPress: (leg: Leg) => void };

export function TimelineFlight({
  entry: { leg, below, upcoming, opens, closes },
  today,
  firsts,
  selected,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const data = useData();
  const layover = below && (upcoming ? layoverBetween(leg, below) : layoverBetween(below, leg));
  const { city } = upcoming ? leg.to : leg.from;
  return (
    <CardSlice opens={opens} closes={closes} dashed={upcoming} ruled={!closes && !layover}>
      <SwipeRow
        name={routeLabel(leg)}
        onMore={() => showFlightMenu(data, leg)}
        onDelete={() => attempt(() => deleteFlight(data, leg))}
      >
        <FlightRow leg={leg} today={today} inMonth={!upcoming} selected={selected} onPress={onPress}>
          {firsts && (
            <Row gap={4} style={styles.firsts}>
              <Icon name="award" size={12} colour="amberText" />
              <Text size="tag" weight={500} colour="amberText" style={styles.note}>
                {joinDetails(...firsts)}
              </Text>
            </Row>
          )}
        </FlightRow>
      </SwipeRow>
      {layover && (
        <Row style={styles.layover}>
          <View style={styles.link} />
          <Text size="detail" weight={500} colour="primary" numberOfLines={1} style={styles.note}>
            {layover.minutes === null
              ? `Connection in ${city}`
              : `${formatDuration(layover.minutes)} layover in ${city}`}
          </Text>
        </Row>
      )}
    </CardSlice>
  );
}

const useStyles = themedStyles((colours) => ({
  firsts: { paddingTop: 2 },
  note: { flex: 1 },
  layover: { paddingRight: 14 },
  // Under the middle of the calendar tile, joining it to the next.
  link: {
    width: 2,
    height: 22,
    marginLeft: 38,
    marginRight: 36,
    borderRadius: 1,
    backgroundColor: colours.primaryFaded,
  },
}));
