import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import type { IconName } from '@/components/icon';
import { Column } from '@/components/stack';

type Action = { label: string; onPress: () => void };

type Props = {
  /** Given while the section has nothing in it. */
  empty: { icon: IconName; title: string; message: string } | false;
  add?: Action;
  /** Brings in what exists already, outside any trip. */
  link?: Action | false;
};

/** The ways to add to a section of a trip: under its rows, or on a card of their own while it has none. */
export function SectionActions({ empty, add, link }: Props): ReactNode {
  const buttons = (
    <>
      {add && <Button kind={empty ? 'filled' : 'outlined'} icon="plus" {...add} />}
      {link && <Button kind="text" icon="link" {...link} />}
    </>
  );
  if (empty) return <EmptyState {...empty}>{buttons}</EmptyState>;
  return (
    <Column gap={8} style={{ paddingTop: 4 }}>
      {buttons}
    </Column>
  );
}
