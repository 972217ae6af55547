import type { ReactNode } from 'react';

import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

type Props = ListRowProps & { ticked: boolean; onChange: (ticked: boolean) => void };

/** One of several rows that can be chosen together. The whole row is the checkbox. */
export function TickRow({ ticked, onChange, ...props }: Props): ReactNode {
  return (
    <ListRow
      {...props}
      role="checkbox"
      aria-checked={ticked}
      haptic="choice"
      chevron={false}
      onPress={() => onChange(!ticked)}
      trailing={<Icon name={ticked ? 'check-square' : 'square'} size={22} colour={ticked ? 'primary' : 'outline'} />}
    />
  );
}
