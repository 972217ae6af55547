import type { Point } from '@godwit/core/geo';
import { EMPTY_MAP } from '@godwit/core/map';
import { formatPoint } from '@godwit/core/trips';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { MapView } from '../map/map-view';
import { CentrePin } from './centre-pin';

const SPAN_KM = 120;
const PIN_SIZE = 28;

/** The rounded box of a map that sits among other things. */
export function MapBox({ height = 160, children }: { height?: number; children: ReactNode }): ReactNode {
  return <View style={[useStyles().box, { height }]}>{children}</View>;
}

/** One pin on a map that takes no touches. */
export function MiniMap({ point: { lat, lon }, height }: { point: Point; height?: number }): ReactNode {
  const where = formatPoint({ lat, lon });
  return (
    <MapBox height={height}>
      <MapView
        still
        label={`A pin at ${where}`}
        model={{ ...EMPTY_MAP, pins: [{ lat, lon, size: PIN_SIZE }] }}
        focus={{ points: [{ lat, lon }], spanKm: SPAN_KM }}
        focusKey={where}
      />
      <CentrePin size={PIN_SIZE} />
    </MapBox>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    borderWidth: 1,
    borderColor: colours.divider,
    borderRadius: CORNERS.card,
    overflow: 'hidden',
    backgroundColor: colours.sea,
  },
}));
