import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { keyValues } from './key-values';

/** A zustand store that this device keeps between launches. It is not encrypted, so it holds no secrets. */
export function createRemembered<T extends object>(name: string, initial: T): UseBoundStore<StoreApi<T>> {
  const key = `godwit.${name}`;
  const store = create<T>()(
    persist(() => initial, { name: key, version: 1, storage: createJSONStorage(() => keyValues) }),
  );
  keyValues.watch?.(key, () => void store.persist.rehydrate());
  return store;
}
