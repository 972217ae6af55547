import { fromBase64 } from '@godwit/core/files';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { Path, Svg, Text } from 'react-native-svg';

import { SceneSvg } from '@/components/map/scene-svg';
import { FONTS } from '@/theme/tokens';

import { CARD_DENSITY, CARD_SIZE, type PictureProps } from './artwork';

const { width, height } = CARD_SIZE;
// Android draws the picture again at the size asked for. iOS would only pad it, so it keeps the screen's own pixels.
const FILE_SIZE =
  process.env.EXPO_OS === 'android' ? { width: width * CARD_DENSITY, height: height * CARD_DENSITY } : undefined;

async function pngOf(svg: Svg | null): Promise<Uint8Array<ArrayBuffer>> {
  const base64 = svg && (await new Promise<string | undefined>((resolve) => svg.toDataURL(resolve, FILE_SIZE)));
  if (!base64) throw new Error('The picture hasn’t been drawn.');
  return fromBase64(base64);
}

export function Picture({ artwork: { scene, shapes, letterings }, ref }: PictureProps): ReactNode {
  const svg = useRef<Svg>(null);
  useImperativeHandle(ref, () => ({ png: () => pngOf(svg.current) }));
  return (
    <Svg ref={svg} width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <SceneSvg scene={scene} size={CARD_SIZE} />
      {shapes.map(({ path, fill, at, scale }, index) => (
        <Path key={index} d={path} fill={fill} transform={`translate(${at.join(' ')}) scale(${scale})`} />
      ))}
      {letterings.map(({ text, at: [x, y], size, weight, colour }, index) => (
        <Text key={index} x={x} y={y} fontFamily={FONTS[weight]} fontSize={size} fill={colour}>
          {text}
        </Text>
      ))}
    </Svg>
  );
}
