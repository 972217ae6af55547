import type { Point } from '@godwit/core/geo';
import type { Focus, Inset, MapModel, Selection, Shape, Size, View } from '@godwit/core/map';
import type { ReactNode, Ref } from 'react';

/** Something of the caller's own that stands on a point of the map, such as a photo's thumbnail. */
export type Pin = Point & {
  /** Change it whenever the pin's look changes: a phone's map keeps a picture of each pin. */
  key: string;
  label: string;
  size: number;
  onPress: () => void;
  /** Call `onReady` once any picture inside has loaded. */
  draw: (onReady: () => void) => ReactNode;
};

export type MapHandle = { zoomBy: (ratio: number) => void };

/** A map fills its parent. */
export type MapViewProps = {
  ref?: Ref<MapHandle>;
  /** What a screen reader says in the map's place. */
  label: string;
  model: MapModel;
  focus: Focus;
  /** The map moves to the focus when this changes, and otherwise stays where the person left it. */
  focusKey?: string;
  inset?: Inset;
  /** A phone's map is always flat. */
  shape?: Shape;
  /** A mini-map, which takes no touches. */
  still?: boolean;
  /** Set while the model changes on every frame. */
  playing?: boolean;
  selection?: Selection;
  /** Called with nothing for a tap on empty map. */
  onSelect?: (selection: Selection | undefined) => void;
  /** Asked again each time the map comes to rest. */
  pins?: (view: View) => Pin[];
  /** Called with the point in the very middle of the map, each time the person has moved it. */
  onMoved?: (centre: Point) => void;
};

export type SizedMapProps = MapViewProps & { size: Size };
