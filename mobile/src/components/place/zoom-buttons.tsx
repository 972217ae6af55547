import { ZOOM_STEP } from '@godwit/core/map';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../icon-button';
import { Column } from '../stack';

/** They float in a map's top right corner. */
export function ZoomButtons({ onZoom }: { onZoom: (ratio: number) => void }): ReactNode {
  return (
    <Column gap={8} style={styles.corner}>
      <IconButton kind="glass" icon="plus" label="Zoom in" onPress={() => onZoom(ZOOM_STEP)} />
      <IconButton kind="glass" icon="minus" label="Zoom out" onPress={() => onZoom(1 / ZOOM_STEP)} />
    </Column>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', top: 12, right: 12 } });
