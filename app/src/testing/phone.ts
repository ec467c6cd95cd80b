import { act } from '@testing-library/react-native';

const newPhone = () => ({
  /** What the user answers each time the system asks: `allow`, `deny` or `never`. */
  answers: [],
  permission: 'unasked',
  /** What each recording will hold, in base64. */
  clips: [],
  recordedMs: 1000,
  isAudioActive: false,
  allowsRecording: false,
  hasTorch: true,
  photoWidth: 3000,
  shots: 0,
  isOnline: true,
  /** Bytes by path. */
  files: new Map(),
  freeBytes: Infinity,
  keychain: new Map(),
  isScreenLocked: false,
  database: null,
  /** What the share sheet was given each time, and whether it reports success. */
  shared: [],
  shareSucceeds: true,
  appStateListeners: new Set(),
  networkListeners: new Set(),
});

/** The state behind the stand-ins in ./native. Every test gets a new phone. */
export const phone = newPhone();
beforeEach(() => void Object.assign(phone, newPhone()));

const tell = (listeners, news) => act(async () => listeners.forEach((listener) => listener(news)));

export const moveApp = (state) => tell(phone.appStateListeners, state);

/** `type` is one of expo-network's, such as WIFI or NONE. */
export function reportNetwork(type) {
  phone.isOnline = type !== 'NONE';
  return tell(phone.networkListeners, { type, isConnected: phone.isOnline });
}
