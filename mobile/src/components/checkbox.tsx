import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { TOUCH_SIZE } from '@/theme/tokens';

import { Icon } from './icon';
import { Touchable } from './touchable';

type Props = { label: string; checked: boolean; onChange: (checked: boolean) => void };

export function Checkbox({ label, checked, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      haptic="choice"
      shrink={0.9}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" size={16} colour="onPrimary" />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', outlineOffset: -4 },
  box: {
    width: 24,
    height: 24,
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colours.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: colours.primary, backgroundColor: colours.primary },
}));
