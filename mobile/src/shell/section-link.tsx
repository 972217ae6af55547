import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { TouchableProps } from '@/components/touchable.types';
import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import type { Section } from './sections';

type Props = TouchableProps & { section: Section; current: boolean; labelSize?: 'tag' | 'body' };

export function SectionLink({ section: { label, icon, badge }, current, labelSize, ...props }: Props): ReactNode {
  const styles = useStyles();
  const colour = current ? 'primary' : 'secondary';
  const inRow = labelSize === 'body';
  const count = Boolean(badge) && (
    <View style={[styles.badge, inRow ? styles.last : styles.corner]}>
      <Text size="tag" colour="card" allowFontScaling={false}>
        {badge}
      </Text>
    </View>
  );
  return (
    <Touchable
      role="tab"
      aria-selected={current}
      aria-label={badge ? `${label}, ${badge} to look at` : label}
      haptic="choice"
      {...props}
    >
      <View>
        <Icon name={icon} size={22} colour={colour} />
        {!inRow && count}
      </View>
      {labelSize && (
        <Text size={labelSize} weight={600} colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      )}
      {inRow && count}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  corner: { position: 'absolute', top: -7, left: 17 },
  last: { marginLeft: 'auto', minWidth: 20, paddingVertical: 2 },
  badge: {
    minWidth: 16,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderRadius: CORNERS.pill,
    backgroundColor: colours.amberText,
  },
}));
