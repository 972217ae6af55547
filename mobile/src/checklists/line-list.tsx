import { groupByCategory, groupHeading } from '@godwit/core/checklists';
import { type ReactNode, use, useEffect, useRef } from 'react';

import { ScrollerContext } from '@/components/scroller';
import { SortableList } from '@/components/sortable/sortable-list';
import { Column } from '@/components/stack';
import { GroupLabel } from '@/components/text';
import { attempt, showToast } from '@/components/toast';

import { chooseCategory } from './choose-category';
import { type Line, type LineChange, LineRow } from './line-row';

// The list makes room for a row only once it has measured it.
const LAYOUT_MS = 200;

type Props<T extends Line> = {
  lines: T[];
  onChange: (id: string, change: LineChange) => Promise<void>;
  /** `toIndex` is a place among the lines of the same category. */
  onMove: (id: string, toIndex: number, group: T[]) => Promise<void>;
  /** Resolves to the way to undo it. */
  onDelete: (line: T) => Promise<() => unknown>;
};

/** Brings a line that was just added at the end into sight. One added from the web doesn't move the page. */
function useFollowAdditions(last: Line | undefined, count: number): void {
  const scroller = use(ScrollerContext);
  const [id, fromWeb] = [last?.id, last?.updatedBy === 'web'];
  const before = useRef({ id, count });
  useEffect(() => {
    const added = count > before.current.count && id !== before.current.id && !fromWeb;
    before.current = { id, count };
    const timer = added ? setTimeout(() => scroller?.scrollToEnd(), LAYOUT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [id, fromWeb, count, scroller]);
}

/** The lines of a checklist or a template, under their categories. */
export function LineList<T extends Line>({ lines, onChange, onMove, onDelete }: Props<T>): ReactNode {
  const groups = groupByCategory(lines);
  useFollowAdditions(groups.at(-1)?.lines.at(-1), lines.length);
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
