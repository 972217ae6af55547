// Doubles for the libraries whose native side doesn't exist under jest. All of the app's own code is real.
import { jest } from '@jest/globals';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-sqlite', () => jest.requireActual('./sqlite.ts'));
jest.mock('react-native-maps', () => jest.requireActual('./maps.tsx'));
jest.mock('react-native-sortables', () => jest.requireActual('./sortables.tsx'));
jest.mock('expo-crypto', () => jest.requireActual('./crypto.ts'));
jest.mock('expo-file-system', () => jest.requireActual('./file-system.ts'));
// On Android it looks for its native side as soon as it is imported.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
// react-native-pdf's own script runs. It asks this library only for the cache's path.
jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/cache' }, unlink: async () => undefined } }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

jest.mock('expo-sqlite/kv-store', () => {
  const items = new Map();
  return {
    Storage: {
      getItemSync: (key) => items.get(key) ?? null,
      setItemSync: (key, value) => items.set(key, value),
      removeItemSync: (key) => items.delete(key),
    },
  };
});

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

// Without sizes, FlashList would mount every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
