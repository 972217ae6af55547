import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Hides the app's picture in the app switcher, until the returned function is called. Android also stops screenshots. */
export function coverAppSwitcher(): () => void {
  const ios = Platform.OS === 'ios';
  void (ios ? enableAppSwitcherProtectionAsync(FULL_BLUR) : preventScreenCaptureAsync());
  return () => void (ios ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync());
}
