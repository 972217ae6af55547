import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Linking, Platform } from 'react-native';

import type { OwnerCheck } from './owner-check.types';

const verify = async (): Promise<boolean> =>
  (await authenticateAsync({ promptMessage: 'Unlock your documents' })).success;

export const ownerCheck: OwnerCheck = {
  needsEnrolling: false,
  // `isEnrolledAsync` looks only at biometrics, and would turn away someone who has just a PIN.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  enrol: async () => ((await verify()) ? 'screen lock' : undefined),
  verify,
  openSettings: () =>
    Platform.OS === 'android' ? Linking.sendIntent('android.settings.SECURITY_SETTINGS') : Linking.openSettings(),
};
