import type { Services } from '@/api/services';

export const realServices: Services = {
  // The browser app is served by its own server. A phone is told the address when it is built.
  serverUrl: process.env.EXPO_OS === 'web' ? '' : (process.env.EXPO_PUBLIC_SERVER_URL ?? ''),
  signInProviders: [],
};
