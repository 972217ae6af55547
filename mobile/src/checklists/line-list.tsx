import { groupByCategory, groupHeading } from '@godwit/core/checklists';
import { type ReactNode, use, useCallback, useDeferredValue, useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import { ScrollerContext } from '@/components/scroller';
import { SortableList } from '@/components/sortable/sortable-list';
import { Column } from '@/components/stack';
import { GroupLabel } from '@/components/text';
import { attempt, showToast } from '@/components/toast';

import { chooseCategory } from './choose-category';
import { type Line, type LineChange, LineRow } from './line-row';

// The list makes room for a row only once it has measured it.
const LAYOUT_MS = 200;
const FIRST_DRAWN = 20;

const textOf = ({ text }: Line): string => text;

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
  // A long list shows its first screenful before it draws the rest.
  const drawn = useDeferredValue(Infinity, FIRST_DRAWN);

  // These keep their identity, so that ticking one line doesn't draw them all again.
  const change = useLatestCallback(onChange);
  const categorise = useLatestCallback(({ id, category: now }: T) =>
    chooseCategory(lines, now, (category) => change(id, { category })),
  );
  const remove = useLatestCallback((line: T) =>
    attempt(async () => showToast('Item deleted', { label: 'Undo', onPress: await onDelete(line) })),
  );
  const renderRow = useCallback(
    (line: T, handle: ReactNode) => (
      <LineRow
        line={line}
        handle={handle}
        onChange={(changed) => change(line.id, changed)}
        onCategorise={() => categorise(line)}
        onDelete={() => remove(line)}
      />
    ),
    [change, categorise, remove],
  );

  return groupByCategory(groups.flatMap((group) => group.lines).slice(0, drawn)).map((group) => {
    const heading = groupHeading(group, groups);
    return (
      <Column key={group.category?.toLowerCase() ?? ''} gap={8}>
        {heading !== undefined && <GroupLabel>{heading}</GroupLabel>}
        <SortableList
          rows={group.lines}
          gap={6}
          nameOf={textOf}
          onMove={(id, toIndex) => attempt(() => onMove(id, toIndex, group.lines))}
          renderRow={renderRow}
        />
      </Column>
    );
  });
}
