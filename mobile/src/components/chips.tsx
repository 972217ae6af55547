import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { CORNERS, LIST_PADDING } from '@/theme/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable.types';

type Props = TouchableProps & {
  label: string;
  icon?: IconName;
  /** Makes the chip one of a set of choices. */ selected?: boolean;
  /** Makes it a button that opens its choices, which `selected` then only colours. */
  opensMenu?: boolean;
};

export function Chip({ label, icon, selected, opensMenu, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={selected === undefined || opensMenu ? 'button' : 'radio'}
      aria-checked={opensMenu ? undefined : selected}
      haptic="choice"
      hitSlop={4}
      style={[styles.chip, selected && styles.selected, style]}
      activeStyle={!selected && styles.active}
      {...props}
    >
      {icon && <Icon name={icon} size={16} colour={ink} />}
      <Text size="label" weight={600} colour={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {opensMenu && <Icon name="chevron-down" size={16} colour={ink} />}
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of a padded list. */
export function ChipStrip({
  ref,
  label,
  children,
}: {
  ref?: Ref<ScrollView>;
  label: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  chip: {
    minHeight: 36,
    maxWidth: 272,
    paddingHorizontal: 14,
    borderRadius: CORNERS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    backgroundColor: colours.quiet,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colours.primary },
  active: { backgroundColor: colours.primaryTint },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -LIST_PADDING },
  chips: { gap: 8, paddingHorizontal: LIST_PADDING, paddingVertical: 4 },
}));
