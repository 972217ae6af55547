import type { Leg } from '@godwit/core/flights';
import { formatCount } from '@godwit/core/format';
import { flightsByYear } from '@godwit/core/stats';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { themedStyles } from '@/theme/theme';

const TALLEST = 28;

type Props = { flown: Leg[]; chosen: string | undefined; onChoose: (year: string | undefined) => void };

/** A bar for each year. Pressing one shows that year alone, and pressing it again shows them all. */
export function YearBars({ flown, chosen, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const years = flightsByYear(flown);
  const most = Math.max(...years.map(({ flights }) => flights));
  if (years.length === 0)
    return (
      <Text size="detail" colour="secondary">
        Your totals start after take-off.
      </Text>
    );
  return (
    <Column grow style={{ maxWidth: years.length * 56 }}>
      <Row role="radiogroup" aria-label="Year" align="stretch">
        {years.map(({ year, flights }) => {
          const selected = String(year) === chosen;
          return (
            <Touchable
              key={year}
              role="radio"
              aria-checked={selected}
              aria-label={`${year}, ${formatCount(flights, 'flight')}`}
              disabled={flights === 0}
              haptic="choice"
              hitSlop={{ top: 6, bottom: 12 }}
              onPress={() => onChoose(selected ? undefined : String(year))}
              style={[styles.year, { paddingHorizontal: years.length > 20 ? 0.5 : 1.5 }]}
              activeStyle={styles.active}
            >
              <View
                style={[styles.bar, { height: 2 + ((TALLEST - 2) * flights) / most }, selected && styles.selected]}
              />
            </Touchable>
          );
        })}
      </Row>
      <Row aria-hidden style={styles.ends}>
        <Text size="detail" colour="secondary">
          {years[0].year}
        </Text>
        {years.length > 1 && (
          <Text size="detail" colour="secondary">
            {years.at(-1)?.year}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  year: { flex: 1, height: TALLEST, justifyContent: 'flex-end' },
  bar: { borderRadius: 3, backgroundColor: colours.primaryFaded },
  selected: { backgroundColor: colours.primary },
  active: { opacity: 0.7 },
  ends: { justifyContent: 'space-between', paddingTop: 2 },
}));
