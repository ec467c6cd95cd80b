import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Hears when the app returns to the front or the connection comes back. */
export function onWake(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
    addNetworkStateListener(({ isConnected }) => isConnected && listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
