import { formatCount, formatDate, formatDistance, formatNumber } from '@godwit/core/format';
import type { Units } from '@godwit/core/records';
import { airportOfGroup, firstVisitTo, type Group, groupName } from '@godwit/core/stats';
import type { ReactNode } from 'react';
import { Rect, Svg } from 'react-native-svg';

import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useUnits } from '@/data/units';
import { themedStyles, useColours } from '@/theme/theme';

import { CountryMark } from './country-mark';
import { openGroup, type Scope } from './scope';
import { CARD_PADDING } from './stat-card';

const BAR_HEIGHT = 8;
const DIGIT_WIDTH = 9;

/** The facets that are shown as a league table: what their rows are, and what is counted in each. */
export const RANKINGS = {
  route: { things: 'routes', counted: 'flight' },
  airport: { things: 'airports', counted: 'visit' },
  country: { things: 'countries', counted: 'flight' },
  airline: { things: 'airlines', counted: 'flight' },
  aircraft: { things: 'aircraft', counted: 'flight' },
} as const;
export type Ranked = keyof typeof RANKINGS;

function wordsFor(facet: Ranked, group: Group, { flown }: Scope, units: Units): [title: string, detail: string] {
  const [name, { from, to }] = [groupName(facet, group), group.first];
  if (facet === 'route') return [`${from.code} – ${to.code}`, name];
  if (facet === 'airport') return [airportOfGroup(group).code, airportOfGroup(group).city];
  const visit = facet === 'country' && firstVisitTo(group.key, flown);
  if (visit) return [name, `First visit ${formatDate(visit.date, visit.precision === 'year' ? 'year' : 'month')}`];
  return [name, formatDistance(group.distanceKm, units)];
}

type Props = { facet: Ranked; group: Group; /** The count that fills the bar. */ most: number; scope: Scope };

export function RankingRow({ facet, group, most, scope }: Props): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const [title, detail] = wordsFor(facet, group, scope, useUnits());
  return (
    <Touchable
      aria-label={`${title}, ${detail}, ${formatCount(group.count, RANKINGS[facet].counted)}`}
      shrink={1}
      onPress={() => openGroup(facet, group.key, scope.year)}
      style={styles.row}
      activeStyle={styles.active}
    >
      {facet === 'country' && <CountryMark country={group.key} />}
      <Column style={styles.words}>
        <Text size="label" weight={facet === 'route' || facet === 'airport' ? 'mono' : 600} numberOfLines={1}>
          {title}
        </Text>
        <Text size="detail" colour="secondary" numberOfLines={1}>
          {detail}
        </Text>
      </Column>
      <Column style={styles.track}>
        <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
          <Rect
            width={`${Math.max(4, (100 * group.count) / most)}%`}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={colours.primary}
          />
        </Svg>
      </Column>
      <Text size="label" weight={600} style={[styles.count, { minWidth: formatNumber(most).length * DIGIT_WIDTH }]}>
        {formatNumber(group.count)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    minHeight: 48,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    outlineOffset: -2,
  },
  active: { backgroundColor: colours.quiet },
  // On a small phone the bar gives way to the words.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 128 },
  track: { flex: 1.5, minWidth: 0, maxWidth: '34%', borderRadius: BAR_HEIGHT / 2, backgroundColor: colours.quiet },
  count: { textAlign: 'right' },
}));
