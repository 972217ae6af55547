import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useColours } from '@/theme/theme';
import type { Colour } from '@/theme/tokens';

// Feather has no aeroplane. This one points right, in a box of 24.
const PLANE =
  'M22.5 12c0 .9-1.4 1.6-2.6 1.6h-5.1L9.9 21.5H7.7l2.4-7.9H5.2l-1.7 2.2H1.7L2.8 12 1.7 8.2h1.8l1.7 2.2h4.9L7.7 2.5h2.2l4.9 7.9h5.1c1.2 0 2.6.7 2.6 1.6Z';

export type IconName = keyof typeof Feather.glyphMap | 'plane';

type Props = {
  name: IconName;
  size?: number;
  colour?: Colour;
  /** A colour from outside the palette, such as a trip's own. */
  tint?: string;
};

export function Icon({ name, size = 20, colour = 'text', tint }: Props): ReactNode {
  const colours = useColours();
  const color = tint ?? colours[colour];
  if (name === 'plane') {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Path d={PLANE} fill={color} />
      </Svg>
    );
  }
  // Drawn as plain text in a fixed box: the library's component is empty until it has checked its font, which shifts rows.
  const glyph = {
    fontFamily: Feather.getFontFamily(),
    fontSize: size,
    lineHeight: size,
    width: size,
    height: size,
    color,
  };
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={glyph}>
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
}
