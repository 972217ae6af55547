import type { Size } from '@godwit/core/map';
import type { ReactNode } from 'react';
import { PixelRatio, View, type ViewStyle } from 'react-native';

import { Sized } from '@/components/map/sized';
import { Stage } from '@/components/stage/stage';

// A camera's own picture is too large to decode whole: Android crashes on drawing one of over 100 MB.
const MOST_PIXELS_ACROSS = 4096;

/** A picture is decoded at the size of its view. So that it stands zooming, the view is laid out large and shrunk to fit. */
function oversized({ width, height }: Size): ViewStyle {
  const times = MOST_PIXELS_ACROSS / PixelRatio.get() / Math.max(width, height);
  return {
    width: width * times,
    height: height * times,
    transformOrigin: 'top left',
    transform: [{ scale: 1 / times }],
  };
}

export function Zoomable({ children }: { children: ReactNode }): ReactNode {
  return (
    <Sized>
      {(size) => {
        const content = (
          <View testID="zoomed" style={oversized(size)}>
            {children}
          </View>
        );
        return <Stage size={size} index={0} pages={[{ key: 'only', index: 0, content }]} onStep={() => undefined} />;
      }}
    </Sized>
  );
}
