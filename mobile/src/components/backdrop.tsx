import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColours } from '@/theme/theme';
import type { Colour } from '@/theme/tokens';

import { Appear } from './appear';
import { Touchable } from './touchable';

/** Dims what is behind a sheet or dialog. Put it last, so that focus starts on the content; it is drawn underneath. */
export function Backdrop({ colour, onPress }: { colour: Colour; onPress: () => void }): ReactNode {
  const colours = useColours();
  return (
    <Appear
      rise={0}
      duration={150}
      style={[StyleSheet.absoluteFill, styles.behind, { backgroundColor: colours[colour] }]}
    >
      <Touchable role="none" accessible={false} tabIndex={-1} shrink={1} onPress={onPress} style={styles.fill} />
    </Appear>
  );
}

const styles = StyleSheet.create({ behind: { zIndex: -1 }, fill: { flex: 1, cursor: 'auto' } });
