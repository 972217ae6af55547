import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { themedStyles, useColours } from '@/theme/theme';
import { type Colour, CORNERS, TOUCH_SIZE } from '@/theme/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable.types';

type Kind = 'filled' | 'outlined' | 'text' | 'danger' | 'dangerText';

const INK: Record<Kind, Colour> = {
  filled: 'onPrimary',
  outlined: 'primary',
  text: 'primary',
  danger: 'onRed',
  dangerText: 'redText',
};

type Props = TouchableProps & { label: string; icon?: IconName; kind?: Kind; compact?: boolean; busy?: boolean };

export function Button({ label, icon, kind = 'filled', compact, busy, disabled, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      haptic={kind === 'filled' ? 'action' : kind === 'danger' ? 'warning' : undefined}
      hitSlop={compact ? 2 : undefined}
      style={[styles.button, styles[kind], compact && styles.compact, disabled && styles.disabled, style]}
      activeStyle={kind === 'filled' ? styles.deep : kind === 'danger' ? undefined : styles.tinted}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[INK[kind]]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={18} colour={INK[kind]} />}
          <Text size={compact ? 'label' : 'body'} weight={600} colour={INK[kind]} style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    minHeight: 52,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: 20,
    borderRadius: CORNERS.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  filled: { backgroundColor: colours.primary },
  outlined: { borderWidth: 1.5, borderColor: colours.primaryFaded },
  text: { minHeight: TOUCH_SIZE, paddingHorizontal: 12 },
  danger: { backgroundColor: colours.red },
  dangerText: { minHeight: TOUCH_SIZE, paddingHorizontal: 12 },
  compact: { minHeight: 40, paddingHorizontal: 16 },
  disabled: { opacity: 0.55 },
  deep: { backgroundColor: colours.primaryDeep },
  tinted: { backgroundColor: colours.quiet },
}));
