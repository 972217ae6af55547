import { localDate } from '@godwit/core/calendar';
import type { SignedIn } from '@godwit/core/records';

import { type ApiClient, apiClient } from '../api-client.ts';
import { sampleIdToken, sampleProvider } from '../sample-provider.ts';
import { seedChecklists } from './checklists.ts';
import { seedDocuments } from './documents.ts';
import { seedFlights } from './flights.ts';
import { seedTrips } from './trips.ts';

/** Fills an account with the sample history. Dates are counted from today, so that there is always something coming up. */
export async function seedSample(api: ApiClient, today: string): Promise<void> {
  await seedFlights(api, today);
  await seedTrips(api, today);
  await seedChecklists(api);
  await seedDocuments(api, today);
}

/** Signs the sample traveller in and, the first time, gives them their history. */
export async function seedSampleTraveller(url: string): Promise<void> {
  const post = async <T>(path: string, body?: object): Promise<T> =>
    (await apiClient(url).call('POST', path, body)).json() as Promise<T>;
  const { nonce } = await post<{ nonce: string }>('/auth/nonce');
  const { accessToken } = await post<SignedIn>('/auth/social', {
    provider: sampleProvider.name,
    nonce,
    idToken: await sampleIdToken(nonce),
  });
  const api = apiClient(url, accessToken);
  // A new account holds one record: its profile.
  const { hasMore } = (await (await api.call('GET', '/sync?limit=1')).json()) as { hasMore: boolean };
  if (!hasMore) await seedSample(api, localDate());
}
