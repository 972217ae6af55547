// The app's dev entry point: the real services, and one more way to sign in.
import type { SignInProvider } from '@godwit/mobile/src/api/services';
import { realServices } from '@godwit/mobile/src/real-services';
import { startApp } from '@godwit/mobile/src/start';
import axios from 'axios';

const sampleTraveller: SignInProvider = {
  name: 'sample',
  label: 'Sample traveller',
  getIdToken: async (nonce) =>
    (await axios.post<{ idToken: string }>(`${realServices.serverUrl}/dev/sample-id-token`, { nonce })).data,
};

startApp({ ...realServices, signInProviders: [sampleTraveller, ...realServices.signInProviders] });
