import { GoogleSignin } from '@react-native-google-signin/google-signin';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { SignInProvider } from '@/api/services';
import { useColours } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { GOOGLE, type ProviderSettings } from './sign-in-providers.types';

function AppleButton({ onPress }: { onPress: () => void }): ReactNode {
  const { scheme } = useColours();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle[scheme === 'dark' ? 'WHITE' : 'BLACK']}
      cornerRadius={CORNERS.card}
      style={{ height: 52 }}
      onPress={onPress}
    />
  );
}

const appleProvider: SignInProvider = {
  name: 'apple',
  label: 'Continue with Apple',
  OwnButton: AppleButton,
  async getIdToken(nonce) {
    const requestedScopes = [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL];
    const credential = await signInAsync({ nonce, requestedScopes }).catch((error: { code?: string }) => {
      if (error.code !== 'ERR_REQUEST_CANCELED') throw error;
    });
    if (!credential?.identityToken) return undefined;
    const { givenName, familyName } = credential.fullName ?? {};
    return { idToken: credential.identityToken, name: [givenName, familyName].filter(Boolean).join(' ') };
  },
};

function googleProvider(webClientId: string, iosClientId: string | undefined): SignInProvider {
  return {
    ...GOOGLE,
    async getIdToken() {
      GoogleSignin.configure({ webClientId, iosClientId });
      await GoogleSignin.hasPlayServices();
      // The server takes each token once, so a remembered sign-in must not hand back its last one.
      await GoogleSignin.signOut();
      const idToken = (await GoogleSignin.signIn()).data?.idToken;
      return idToken ? { idToken } : undefined;
    },
  };
}

export function signInProviders({ googleWebClientId, googleIosClientId, apple }: ProviderSettings): SignInProvider[] {
  const ios = Platform.OS === 'ios';
  return [
    ...(ios && apple ? [appleProvider] : []),
    ...(googleWebClientId && (googleIosClientId || !ios) ? [googleProvider(googleWebClientId, googleIosClientId)] : []),
  ];
}
