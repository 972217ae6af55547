import { type AccountSummary, accountSummarySchema } from '@godwit/core/records';
import type { AxiosInstance } from 'axios';

/** What only the server knows about the account. */
export function summaryQuery(api: AxiosInstance): { queryKey: string[]; queryFn: () => Promise<AccountSummary> } {
  return {
    queryKey: ['account'],
    queryFn: async () => accountSummarySchema.parse((await api.get('/account/summary')).data),
  };
}
