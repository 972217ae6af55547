import { expiryOf } from '@godwit/core/documents';
import type { TravelDocument } from '@godwit/core/records';
import type { ReactNode } from 'react';

import { Tag } from '@/components/tag';
import { useToday } from '@/data/today';

export function ExpiryTag({ document }: { document: TravelDocument }): ReactNode {
  const expiry = expiryOf(document, useToday());
  return expiry && <Tag label={expiry.label} tone={expiry.expired ? 'red' : 'amber'} />;
}
