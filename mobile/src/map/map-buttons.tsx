import { type Shape, ZOOM_STEP } from '@godwit/core/map';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Column } from '@/components/stack';
import { createRemembered } from '@/device/remembered';
import { useIsAtLeast } from '@/theme/layout';

const useChosenShape = createRemembered<{ shape?: Shape }>('map-shape', {});

const chooseShape = (shape: Shape): void => useChosenShape.setState({ shape });

/** The person's choice. Until they make one, a narrow window gets the globe and a wide one the flat world. */
export function useShape(): Shape {
  const wide = useIsAtLeast('tablet');
  return useChosenShape().shape ?? (wide ? 'flat' : 'globe');
}

type Props = { style: ViewStyle; onZoom: (ratio: number) => void; onFind: () => void };

export function MapButtons({ style, onZoom, onFind }: Props): ReactNode {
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
          onPress={() => chooseShape(flat ? 'globe' : 'flat')}
        />
      )}
      {wide && <IconButton kind="glass" icon="plus" label="Zoom in" onPress={() => onZoom(ZOOM_STEP)} />}
      {wide && <IconButton kind="glass" icon="minus" label="Zoom out" onPress={() => onZoom(1 / ZOOM_STEP)} />}
    </Column>
  );
}
