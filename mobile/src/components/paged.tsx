import { formatNumber } from '@godwit/core/format';
import { type ReactNode, useState } from 'react';

import { Button } from './button';

type Props<T> = { rows: readonly T[]; pageSize: number; children: (shown: T[]) => ReactNode };

/** A list inside a form or a sheet, where it can't be virtualised. It shows twice as much each time it is asked. */
export function Paged<T>({ rows, pageSize, children }: Props<T>): ReactNode {
  const [count, setCount] = useState(pageSize);
  return (
    <>
      {children(rows.slice(0, count))}
      {rows.length > count && (
        <Button
          kind="text"
          compact
          label={`Show more (${formatNumber(rows.length - count)})`}
          onPress={() => setCount(count * 2)}
        />
      )}
    </>
  );
}
