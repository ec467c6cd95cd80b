import { AppState } from 'react-native';
import { phone as mockPhone } from '../phone';

AppState.addEventListener = (_event, listener) => {
  mockPhone.appStateListeners.add(listener);
  return { remove: () => mockPhone.appStateListeners.delete(listener) };
};

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockPhone.isOnline }),
  addNetworkStateListener(listener) {
    mockPhone.networkListeners.add(listener);
    return { remove: () => mockPhone.networkListeners.delete(listener) };
  },
}));

jest.mock('react-native-share', () => ({
  async open({ failOnCancel = true, ...content }) {
    mockPhone.shared.push(content);
    if (!mockPhone.shareSucceeds && failOnCancel) throw new Error('User did not share');
    return { success: mockPhone.shareSucceeds };
  },
}));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
