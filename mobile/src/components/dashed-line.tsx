import type { ReactNode } from 'react';
import { Line, Svg } from 'react-native-svg';

import { useColours } from '@/theme/theme';
import type { Colour } from '@/theme/tokens';

import { Column } from './stack';

/** Fills the room left in a row. It is drawn, because iOS can't dash one side of a border. */
export function DashedLine({ colour, dash }: { colour: Colour; dash: number }): ReactNode {
  const colours = useColours();
  return (
    <Column grow>
      <Svg aria-hidden width="100%" height={2}>
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colours[colour]}
          strokeWidth={2}
          strokeDasharray={[dash, dash / 2 + 1]}
        />
      </Svg>
    </Column>
  );
}
