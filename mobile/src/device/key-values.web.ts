import type { KeyValues } from './key-values.types';

export const keyValues: KeyValues = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
  watch: (key, onChange) => window.addEventListener('storage', (event) => event.key === key && onChange()),
};
