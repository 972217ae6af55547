import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left alone, NetInfo asks a Google address whether there is internet. Our own failed requests tell us that.
configure({ reachabilityShouldRun: () => false });

/** Calls back with whether the device has a network. Unknown counts as connected. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const stop = addEventListener(({ isConnected }) => onChange(isConnected !== false));
  // iOS misses changes made while the app is in the background.
  const returning = AppState.addEventListener('change', (state) => state === 'active' && void refresh());
  return () => {
    stop();
    returning.remove();
  };
}
