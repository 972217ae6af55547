import { WORDING } from '@godwit/core/documents';
import type { TravelDocument } from '@godwit/core/records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { attempt, showToast } from '@/components/toast';
import { Touchable } from '@/components/touchable';
import { useProfile } from '@/data/records';
import { copyText } from '@/device/clipboard';
import { PaletteContext, themedStyles } from '@/theme/theme';
import { CORNERS, PALETTES } from '@/theme/tokens';

// More than this at the larger size would wrap on a small phone.
const SHORT_REFERENCE = 12;

function Reference({ label, value, onCard }: { label: string; value: string; onCard?: boolean }): ReactNode {
  const quiet = onCard ? 'primaryTint' : 'secondary';
  return (
    <Column gap={4}>
      <Row gap={6}>
        <Column grow>
          <Text size="detail" colour={quiet}>
            {label}
          </Text>
        </Column>
        <Icon name="copy" size={14} colour={quiet} />
        <Text size="detail" weight={600} colour={quiet}>
          Copy
        </Text>
      </Row>
      <Text
        size={value.length > SHORT_REFERENCE ? 'title' : 'heading'}
        weight="mono"
        colour={onCard ? 'onPrimary' : 'text'}
      >
        {value}
      </Text>
    </Column>
  );
}

/** The face of a membership card, which keeps its colours in both themes as a real one would. */
function MembershipFace({ document, children }: { document: TravelDocument; children: ReactNode }): ReactNode {
  const { displayName } = useProfile();
  const { onPrimary } = PALETTES.light;
  return (
    <PaletteContext value={PALETTES.light}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 350 210"
        preserveAspectRatio="xMaxYMax slice"
        style={[StyleSheet.absoluteFill]}
      >
        <Circle cx={330} cy={290} r={190} fill={onPrimary} opacity={0.06} />
        <G fill="none" stroke={onPrimary} strokeWidth={1.5} opacity={0.14}>
          <Path d="M110 220Q190 30 370 50M170 220Q240 90 370 110M240 220Q290 150 370 165" />
        </G>
      </Svg>
      <Row gap={12} align="flex-start">
        <Column grow>
          <Text weight={600} colour="onPrimary" numberOfLines={2}>
            {document.provider ?? document.title}
          </Text>
        </Column>
        <Icon name="plane" size={26} colour="onPrimary" />
      </Row>
      <Column gap={12}>
        {children}
        {displayName !== null && (
          <Text size="label" weight={600} colour="primaryTint" numberOfLines={1}>
            {displayName.toUpperCase()}
          </Text>
        )}
      </Column>
    </PaletteContext>
  );
}

/** The number that someone at a desk will ask for. One tap copies it. */
export function ReferenceCard({ document }: { document: TravelDocument }): ReactNode {
  const styles = useStyles();
  const { type, reference } = document;
  if (reference === null) return null;
  const label = WORDING[type].reference;
  const membership = type === 'frequentFlyer';
  const number = <Reference label={label} value={reference} onCard={membership} />;
  return (
    <Touchable
      aria-label={`Copy ${label.toLowerCase()} ${reference}`}
      shrink={0.98}
      haptic="action"
      style={[styles.card, membership && styles.membership]}
      onPress={() => attempt(() => copyText(reference).then(() => showToast(`${label} copied`)))}
    >
      {membership ? <MembershipFace document={document}>{number}</MembershipFace> : number}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { padding: 20, borderRadius: CORNERS.dialog, backgroundColor: colours.card, boxShadow: colours.cardShadow },
  membership: {
    minHeight: 210,
    gap: 24,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: PALETTES.light.primaryDeep,
  },
}));
