import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { clearInterval, clearTimeout, setInterval, setTimeout } from 'node:timers';

// React Native compiles its components as they are first drawn, which is slow with a cold cache.
jest.setTimeout(240_000);
configure({ asyncUtilTimeout: 60_000 });

// The query cache's clean-up timers would keep Jest running for minutes after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});
