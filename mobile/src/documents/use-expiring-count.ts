import { countExpiring } from '@godwit/core/documents';

import { useRecords } from '@/data/records';
import { useToday } from '@/data/today';

/** How many documents expire within 30 days. */
export function useExpiringCount(): number {
  return countExpiring(useRecords('documents'), useToday());
}
