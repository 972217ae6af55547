import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { ZoomButtons } from '@/components/map/zoom-buttons';
import { Column } from '@/components/stack';
import { useIsAtLeast } from '@/theme/layout';

import type { Framing } from './use-framing';
import { chooseShape, useShape } from './use-shape';

type Props = { style: ViewStyle; framing: Framing; onZoom: (ratio: number) => void; onFind: () => void };

/** A phone zooms by pinching, and shows the way back only once there is one, to keep its map clear. */
export function MapButtons({ style, framing, onZoom, onFind }: Props): ReactNode {
  const flat = useShape() === 'flat';
  const wide = useIsAtLeast('tablet');
  return (
    <Column gap={8} style={style}>
      <IconButton kind="glass" icon="search" label="Find an airport" onPress={onFind} />
      {process.env.EXPO_OS === 'web' && (
        <IconButton
          kind="glass"
          icon={flat ? 'globe' : 'map'}
          label={flat ? 'Show the globe' : 'Show the flat map'}
          onPress={() => {
            chooseShape(flat ? 'globe' : 'flat');
            framing.reframe();
          }}
        />
      )}
      {wide && <ZoomButtons onZoom={onZoom} />}
      {(wide || framing.moved) && (
        <IconButton kind="glass" icon="maximize" label="Reset the view" onPress={framing.reframe} />
      )}
    </Column>
  );
}
