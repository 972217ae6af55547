import { groupByCategory, groupHeading } from '@godwit/core/checklists';
import type { ReactNode } from 'react';

import { SortableList } from '@/components/sortable/sortable-list';
import { Column } from '@/components/stack';
import { GroupLabel } from '@/components/text';
import { attempt, showToast } from '@/components/toast';

import { chooseCategory } from './choose-category';
import { type Line, type LineChange, LineRow } from './line-row';

type Props<T extends Line> = {
  lines: T[];
  onChange: (id: string, change: LineChange) => Promise<void>;
  /** `toIndex` is a place among the lines of the same category. */
  onMove: (id: string, toIndex: number, group: T[]) => Promise<void>;
  /** Resolves to the way to undo it. */
  onDelete: (line: T) => Promise<() => unknown>;
};

/** The lines of a checklist or a template, under their categories. */
export function LineList<T extends Line>({ lines, onChange, onMove, onDelete }: Props<T>): ReactNode {
  const groups = groupByCategory(lines);
  return groups.map((group) => {
    const heading = groupHeading(group, groups);
    return (
      <Column key={group.category?.toLowerCase() ?? ''} gap={8}>
        {heading !== undefined && <GroupLabel>{heading}</GroupLabel>}
        <SortableList
          rows={group.lines}
          gap={6}
          nameOf={({ text }) => text}
          onMove={(id, toIndex) => attempt(() => onMove(id, toIndex, group.lines))}
          renderRow={(line, handle) => (
            <LineRow
              line={line}
              handle={handle}
              onChange={(change) => onChange(line.id, change)}
              onCategorise={() => chooseCategory(lines, line.category, (category) => onChange(line.id, { category }))}
              onDelete={() =>
                attempt(async () => showToast('Item deleted', { label: 'Undo', onPress: await onDelete(line) }))
              }
            />
          )}
        />
      </Column>
    );
  });
}
