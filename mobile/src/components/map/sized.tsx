import type { Size } from '@godwit/core/map';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent, and draws its children once it knows how large that is. A hidden screen keeps its last size. */
export function Sized({ children }: { children: (size: Size) => ReactNode }): ReactNode {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="map-area"
      style={[StyleSheet.absoluteFill, styles.clip]}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
      }}
    >
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
