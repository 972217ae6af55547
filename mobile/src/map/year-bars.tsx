import type { Leg } from '@godwit/core/flights';
import { formatCount } from '@godwit/core/format';
import { flightsByYear } from '@godwit/core/stats/summary';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Scrubber } from '@/components/scrubber';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { themedStyles } from '@/theme/theme';

const TALLEST = 28;
const LABEL_HEIGHT = 20;

type Props = { flown: Leg[]; chosen: string | undefined; onChoose: (year: string | undefined) => void };

/** A bar for each year. Pressing one or sliding to it shows that year alone, and pressing it again shows them all. */
export function YearBars({ flown, chosen, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const years = flightsByYear(flown).map(({ year, flights }) => ({ year: String(year), flights }));
  const most = Math.max(...years.map(({ flights }) => flights));
  return (
    <Column grow>
      <Scrubber
        role="radiogroup"
        aria-label="Year"
        count={years.length}
        onReach={(index) => years[index].flights > 0 && onChoose(years[index].year)}
      >
        {years.map(({ year, flights }) => (
          <Touchable
            key={year}
            role="radio"
            aria-checked={year === chosen}
            aria-label={`${year}, ${formatCount(flights, 'flight')}`}
            haptic="choice"
            onPress={() => onChoose(year === chosen || flights === 0 ? undefined : year)}
            style={[styles.year, { paddingHorizontal: years.length > 20 ? 0.5 : 1.5 }]}
            activeStyle={styles.active}
          >
            <View
              style={[styles.bar, { height: 2 + ((TALLEST - 2) * flights) / most }, year === chosen && styles.chosen]}
            />
          </Touchable>
        ))}
      </Scrubber>
      <Row aria-hidden style={styles.ends}>
        {[years[0], years[years.length - 1]].map(({ year }) => (
          <Text key={year} size="detail" colour="secondary">
            {year}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  // A bar takes the touches on the line of labels beneath it too.
  year: { flex: 1, height: TALLEST + LABEL_HEIGHT, paddingBottom: LABEL_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: 3, backgroundColor: colours.primaryFaded },
  chosen: { backgroundColor: colours.primary },
  active: { opacity: 0.7 },
  ends: { justifyContent: 'space-between', marginTop: 2 - LABEL_HEIGHT, pointerEvents: 'none' },
}));
