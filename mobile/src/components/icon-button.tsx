import type { ReactNode } from 'react';

import { themedStyles } from '@/theme/theme';
import { type Colour, CORNERS, TOUCH_SIZE } from '@/theme/tokens';

import { Glass } from './glass';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable.types';

type Props = TouchableProps & {
  icon: IconName;
  label: string;
  /** Glass is for a button that floats over a map or a picture. */
  kind?: 'quiet' | 'bare' | 'filled' | 'glass';
  colour?: Colour;
};

export function IconButton({ icon, label, kind = 'quiet', colour, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const glyph = (
    <Icon
      name={icon}
      size={icon.startsWith('chevron') ? 22 : 20}
      colour={colour ?? (kind === 'filled' ? 'onPrimary' : 'text')}
    />
  );
  return (
    <Touchable
      aria-label={label}
      style={[styles.round, kind !== 'glass' && styles[kind], props.disabled && styles.disabled, style]}
      activeStyle={kind !== 'glass' && styles.faded}
      {...props}
    >
      {kind === 'glass' ? <Glass style={styles.round}>{glyph}</Glass> : glyph}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  round: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: CORNERS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  quiet: { backgroundColor: colours.quiet },
  filled: { backgroundColor: colours.primary },
  bare: {},
  faded: { opacity: 0.7 },
  disabled: { opacity: 0.55 },
}));
