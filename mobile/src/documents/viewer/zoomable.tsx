import type { ReactNode } from 'react';

import { Sized } from '@/components/map/sized';
import { Stage } from '@/components/stage/stage';

export function Zoomable({ children }: { children: ReactNode }): ReactNode {
  const pages = [{ key: 'only', index: 0, content: children }];
  return <Sized>{(size) => <Stage size={size} index={0} pages={pages} onStep={() => undefined} />}</Sized>;
}
