import { LABEL_SIZE, type Scene, type Size } from '@godwit/core/map';
import { geoPath } from 'd3-geo';
import { Fragment, type ReactNode } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { FONTS } from '@/theme/tokens';

/** A scene as SVG, to go inside an `Svg`. Each layer is one path, however many shapes it holds. */
export function SceneSvg({ scene, size }: { scene: Scene; size: Size }): ReactNode {
  const trace = geoPath(scene.projection).digits(1);
  return (
    <G>
      {scene.background !== undefined && <Rect width={size.width} height={size.height} fill={scene.background} />}
      {scene.layers.map(({ shapes, fill = 'none', stroke, width, opacity, dashed }, index) => (
        <Path
          key={index}
          d={shapes.map((shape) => trace(shape)).join('')}
          fill={fill}
          stroke={stroke}
          strokeWidth={width}
          strokeOpacity={opacity}
          strokeLinejoin="round"
          strokeDasharray={dashed ? '5 4' : undefined}
        />
      ))}
      {scene.discs.map(({ at, radius, fill, ring }, index) => (
        <Circle
          key={index}
          cx={at[0]}
          cy={at[1]}
          r={radius + (ring ? 0.75 : 0)}
          fill={fill}
          stroke={ring}
          strokeWidth={1.5}
        />
      ))}
      {scene.writings.map(({ at, text, font, colour, halo }, index) => {
        const type = {
          x: at[0],
          y: at[1] + LABEL_SIZE * 0.35,
          fontFamily: FONTS[font],
          fontSize: LABEL_SIZE,
          textAnchor: 'middle' as const,
        };
        return (
          <Fragment key={index}>
            {halo !== undefined && (
              <Text {...type} fill={halo} stroke={halo} strokeWidth={3} strokeLinejoin="round">
                {text}
              </Text>
            )}
            <Text {...type} fill={colour}>
              {text}
            </Text>
          </Fragment>
        );
      })}
    </G>
  );
}
