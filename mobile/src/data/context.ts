import { createContext, use } from 'react';

import type { Data } from './open-data';

export const DataContext = createContext<Data | null>(null);

export function useData(): Data {
  const data = use(DataContext);
  if (!data) throw new Error('This screen needs someone to be signed in.');
  return data;
}
