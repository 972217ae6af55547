import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { ListRow, type ListRowProps } from './list-row';

type Props = ListRowProps & { value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      haptic="choice"
      chevron={false}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colours) => ({
  track: { width: 48, padding: 3, borderRadius: CORNERS.pill, backgroundColor: colours.outline },
  on: { alignItems: 'flex-end', backgroundColor: colours.primary },
  thumb: { width: 22, height: 22, borderRadius: CORNERS.pill, backgroundColor: colours.card },
}));
