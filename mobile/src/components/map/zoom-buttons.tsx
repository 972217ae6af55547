import { ZOOM_STEP } from '@godwit/core/map';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { IconButton } from '../icon-button';
import { Column } from '../stack';

export const MAP_CORNER: ViewStyle = { position: 'absolute', top: 12, right: 12 };

export function ZoomButtons({ onZoom, style }: { onZoom: (ratio: number) => void; style?: ViewStyle }): ReactNode {
  return (
    <Column gap={8} style={style}>
      <IconButton kind="glass" icon="plus" label="Zoom in" onPress={() => onZoom(ZOOM_STEP)} />
      <IconButton kind="glass" icon="minus" label="Zoom out" onPress={() => onZoom(1 / ZOOM_STEP)} />
    </Column>
  );
}
