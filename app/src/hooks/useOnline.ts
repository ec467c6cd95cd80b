import { useNetworkState } from 'expo-network';

/** True until the device says otherwise. */
export const useOnline = () => useNetworkState().isConnected !== false;
