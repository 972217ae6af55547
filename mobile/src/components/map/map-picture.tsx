import {
  detailLevelOf,
  type Focus,
  focusOf,
  frame,
  type MapColours,
  type MapModel,
  sceneOf,
  type View,
} from '@godwit/core/map';
import type { ReactNode } from 'react';
import { Svg } from 'react-native-svg';

import { SceneSvg } from './scene-svg';
import { Sized } from './sized';
import { useDetail } from './use-detail';

type Props = { model: MapModel; colours: MapColours };

/** One view of a model on the bundled outlines, the same on every platform. */
export function ViewPicture({ model, colours, view }: Props & { view: View }): ReactNode {
  const size = { width: view.width, height: view.height };
  const detail = useDetail(Math.min(1, detailLevelOf(view)));
  return (
    <Svg aria-hidden {...size}>
      <SceneSvg scene={sceneOf(model, view, colours, { detail, unnamed: true })} size={size} />
    </Svg>
  );
}

/** A map as artwork in colours of the caller's own, such as a trip's banner. It fills its parent. */
export function MapPicture({ focus, ...props }: Props & { focus?: Focus }): ReactNode {
  return (
    <Sized>{(size) => <ViewPicture {...props} view={frame(focus ?? focusOf(props.model), size, 'flat')} />}</Sized>
  );
}
