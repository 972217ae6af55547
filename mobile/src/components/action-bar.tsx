import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/theme/theme';

import { Notice } from './notice';
import { columnStyle } from './screen';
import { Column } from './stack';

/** A screen's main button, held at its foot, with the reason above it if it failed. */
export function ActionBar({ error, children }: { error?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, 12) }]}>
      <Column gap={12} style={columnStyle()}>
        {error !== undefined && <Notice message={error} />}
        {children}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { paddingTop: 12, borderTopWidth: 1, borderTopColor: colours.divider, backgroundColor: colours.card },
}));
