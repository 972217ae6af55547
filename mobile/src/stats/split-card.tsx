import { formatCount, formatNumber } from '@godwit/core/format';
import { type Facet, groupName, groupsOf, percentagesOf } from '@godwit/core/stats';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { themedStyles, useColours } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { openGroup, type Scope } from './scope';
import { Footnote, StatCard, tileStyle } from './stat-card';

const SIZE = 58;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 3, strokeWidth: 6, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;
const SPLIT_TILE = tileStyle(420);

const percentText = (percent: number): string => `${percent || '<1'}%`;

function Ring({ percent }: { percent: number }): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colours.divider} />
        <Circle
          {...RING}
          stroke={colours.primary}
          strokeDasharray={[(RING_LENGTH * Math.max(percent, 0.5)) / 100, RING_LENGTH]}
          transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
        />
      </Svg>
      <Text size="detail" weight={600} maxFontSizeMultiplier={1.2} style={styles.percent}>
        {percentText(percent)}
      </Text>
    </View>
  );
}

/** How the flights divide. Each share has its own labelled ring, so no colour has to be matched to a key. */
export function SplitCard({
  facet,
  title,
  scope: { legs, year },
}: {
  facet: Facet;
  title: string;
  scope: Scope;
}): ReactNode {
  const styles = useStyles();
  const groups = groupsOf(legs, facet);
  const percentages = percentagesOf(groups.map(({ count }) => count));
  const unknown = groups.reduce((left, { count }) => left - count, legs.length);
  if (groups.length === 0) return null;
  return (
    <StatCard title={title} caption="flights" style={SPLIT_TILE}>
      <Row wrap align="stretch" style={styles.shares}>
        {groups.map((group, index) => (
          <Touchable
            key={group.key}
            aria-label={`${groupName(facet, group)}, ${formatCount(group.count, 'flight')}, ${percentText(percentages[index])}`}
            onPress={() => openGroup(facet, group.key, year)}
            style={styles.share}
            activeStyle={styles.active}
          >
            <Ring percent={percentages[index]} />
            <Text size="detail" weight={600}>
              {groupName(facet, group)}
            </Text>
            <Text size="detail" colour="secondary">
              {formatNumber(group.count)}
            </Text>
          </Touchable>
        ))}
      </Row>
      {unknown > 0 && <Footnote>{`Not recorded for ${formatCount(unknown, 'flight')}.`}</Footnote>}
    </StatCard>
  );
}

const useStyles = themedStyles((colours) => ({
  shares: { paddingHorizontal: 8 },
  share: { flexGrow: 1, alignItems: 'center', paddingVertical: 8, borderRadius: CORNERS.card },
  active: { backgroundColor: colours.quiet },
  percent: { position: 'absolute' },
  ring: { width: SIZE, height: SIZE, marginBottom: 6, alignItems: 'center', justifyContent: 'center' },
}));
