import { dayOf, type Day } from '@tillnote/core/days';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// A timer set for midnight would miss a change of clock or time zone.
const CHECK_MS = 5000;

function watchClock(check: () => void) {
  const timer = setInterval(check, CHECK_MS);
  const subscription = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

const readToday = () => dayOf(Date.now());

/** Moves on at midnight while the app is open. */
export const useToday = (): Day => useSyncExternalStore(watchClock, readToday);
