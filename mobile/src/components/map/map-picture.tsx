import {
  detailLevelOf,
  type Focus,
  focusOf,
  frame,
  type MapColours,
  type MapModel,
  sceneOf,
  type Size,
} from '@godwit/core/map';
import type { ReactNode } from 'react';
import { Svg } from 'react-native-svg';

import { SceneSvg } from './scene-svg';
import { Sized } from './sized';
import { useDetail } from './use-detail';

type Props = { model: MapModel; colours: MapColours; focus?: Focus };

function Picture({ model, colours, focus, size }: Props & { size: Size }): ReactNode {
  const view = frame(focus ?? focusOf(model), size, 'flat');
  const detail = useDetail(Math.min(1, detailLevelOf(view)));
  return (
    <Svg aria-hidden {...size}>
      <SceneSvg scene={sceneOf(model, view, colours, { detail, unnamed: true })} size={size} />
    </Svg>
  );
}

/** A map as artwork in colours of the caller's own, such as a trip's banner. It fills its parent. */
export function MapPicture(props: Props): ReactNode {
  return <Sized>{(size) => <Picture {...props} size={size} />}</Sized>;
}
