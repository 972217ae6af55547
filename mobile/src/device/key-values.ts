import { Storage } from 'expo-sqlite/kv-store';

import type { KeyValues } from './key-values.types';

export const keyValues: KeyValues = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => Storage.removeItemSync(key),
};
