import type { Services } from '@/api/services';
import { signInProviders } from '@/device/sign-in-providers';

export const realServices: Services = {
  // The browser app is served by its own server. A phone is told the address when it is built.
  serverUrl: process.env.EXPO_OS === 'web' ? '' : (process.env.EXPO_PUBLIC_SERVER_URL ?? ''),
  signInProviders: signInProviders({
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    apple: process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true',
  }),
};
