import { randomUUID } from 'node:crypto';

import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { signInProviders } from '@/device/sign-in-providers';
import { tokenVault } from '@/device/token-vault';

import { press, renderApp } from '../support/native/render-app.tsx';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signOut: jest.fn(), signIn: jest.fn() },
}));
jest.mock('expo-apple-authentication', () => {
  const { Button } = jest.requireActual('react-native');
  return {
    ...jest.requireActual('expo-apple-authentication'),
    AppleAuthenticationButton: ({ onPress }) => <Button title="Continue with Apple" onPress={onPress} />,
    signInAsync: jest.fn(),
  };
});

const EVERYTHING = { googleWebClientId: 'web', googleIosClientId: 'ios', apple: true };
const onIos = Platform.OS === 'ios';

test.each([
  [{}, [], []],
  [{ googleWebClientId: 'web' }, [], ['google']],
  [EVERYTHING, ['apple', 'google'], ['google']],
])('a build given %j offers %j on iOS and %j on Android', (settings, ios, android) => {
  expect(signInProviders(settings).map(({ name }) => name)).toEqual(onIos ? ios : android);
});

test('cancelling a provider’s sheet changes nothing, and finishing it signs in', async () => {
  const proofs = [];
  const user = { id: randomUUID(), email: 'ada@example.com', displayName: null, units: 'km' };
  function answer({ url, data }) {
    if (url === '/auth/nonce') return { nonce: 'once' };
    if (url !== '/auth/social') return undefined;
    proofs.push(JSON.parse(data));
    return { accessToken: 'access', refreshToken: 'refresh', user };
  }
  signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
  signInAsync.mockImplementationOnce(async ({ nonce }) => ({
    identityToken: `for ${nonce}`,
    fullName: { givenName: 'Ada' },
  }));
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'success', data: { idToken: 'signed' } });
  await renderApp('/', {}, { signedIn: false, answer, services: { signInProviders: signInProviders(EVERYTHING) } });

  const label = `Continue with ${onIos ? 'Apple' : 'Google'}`;
  await press(label);
  expect([proofs, screen.queryByText(/didn’t work/)]).toEqual([[], null]);
  await press(label);
  const proof = onIos
    ? { provider: 'apple', idToken: 'for once', name: 'Ada' }
    : { provider: 'google', idToken: 'signed' };
  expect(proofs).toEqual([{ ...proof, nonce: 'once' }]);
  expect(await screen.findByText('No flights yet')).toBeOnTheScreen();
  expect(await tokenVault.read()).toMatchObject({ refreshToken: 'refresh' });
});
