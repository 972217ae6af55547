import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';

import type { ViewerProps } from './viewer.types';
import { Zoomable } from './zoomable';

export function PictureView({ file: { uri }, preview, onTrouble }: ViewerProps): ReactNode {
  const [shape, setShape] = useState(1);
  // A browser zooms by width, so there the picture sets its own height.
  const scrolls = !preview && process.env.EXPO_OS === 'web';
  const picture = (
    <Image
      accessibilityLabel="The document’s picture"
      source={{ uri }}
      contentFit="contain"
      // The default would keep an unsealed copy on disk.
      cachePolicy="none"
      style={scrolls ? { aspectRatio: shape } : { flex: 1 }}
      onLoad={({ source }) => setShape(source.width / source.height)}
      onError={() => onTrouble('damaged')}
    />
  );
  return preview ? picture : <Zoomable>{picture}</Zoomable>;
}
