import { useQuery } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { TOUCH_SIZE } from '@/theme/tokens';

import { Column } from '../stack';
import type { SortableListProps } from './sortable.types';

const loadDragging = (): Promise<typeof import('./draggable-list')> => import('./draggable-list');

/** The gesture and animation libraries are large, so they load here and nowhere else. Until they have, the rows stand still. */
export function SortableList<T extends { id: string }>(props: SortableListProps<T>): ReactNode {
  const { data: loaded } = useQuery({
    queryKey: ['dragging'],
    queryFn: loadDragging,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  if (loaded) return <loaded.DraggableList {...props} />;
  return (
    <Column gap={props.gap}>
      {props.rows.map((row) => (
        <Fragment key={row.id}>
          {props.renderRow(row, <View style={{ width: TOUCH_SIZE, height: TOUCH_SIZE }} />)}
        </Fragment>
      ))}
    </Column>
  );
}
