import type { Transport } from '@godwit/core/sync';
import type { AxiosInstance, AxiosResponse } from 'axios';

import { refusalIn } from './errors';

export const WORTH_RETRYING = [401, 408, 429];

async function bodyOf(request: Promise<AxiosResponse<unknown>>): Promise<unknown> {
  try {
    return (await request).data;
  } catch (error) {
    const refused = refusalIn(error);
    throw refused && refused.status < 500 && !WORTH_RETRYING.includes(refused.status) ? refused : error;
  }
}

export function transportOver(client: AxiosInstance): Transport {
  return {
    push: (changes) => bodyOf(client.post('/sync', { changes })),
    pull: (since) => bodyOf(client.get('/sync', { params: { since } })),
  };
}
