import Constants from 'expo-constants';
import { Platform } from 'react-native';

export {
  default as NativeMap,
  type MapStyleElement,
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

/** Without a key Android crashes when a map mounts, and iOS is built without Google's map at all. */
export function hasGoogleMaps(): boolean {
  const keyed = Constants.expoConfig?.extra?.googleMaps as Record<string, boolean> | undefined;
  return keyed?.[Platform.OS] === true;
}
