import type { ReactNode } from 'react';

import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { Icon } from './icon';
import { Touchable } from './touchable';

type Props = { label: string; onPress: () => void; bottom?: number };

/** The floating button that adds to a screen. Outside the tabs, add the safe area to `bottom`. */
export function Fab({ label, onPress, bottom = 28 }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      haptic="action"
      shrink={0.94}
      style={[styles.fab, { bottom }]}
      activeStyle={styles.deep}
    >
      <Icon name="plus" size={26} colour="onPrimary" />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  fab: {
    position: 'absolute',
    right: 20,
    width: 58,
    height: 58,
    borderRadius: CORNERS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.primary,
    boxShadow: colours.floatShadow,
  },
  deep: { backgroundColor: colours.primaryDeep },
}));
