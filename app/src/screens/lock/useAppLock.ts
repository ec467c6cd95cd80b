import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { askToUnlock } from '../../device/unlock';
import { useTask } from '../../hooks/useTask';
import { usePreferences } from '../../theme/preferences';

export function useAppLock() {
  const isOn = usePreferences(({ appLock }) => appLock);
  const [isLocked, setLocked] = useState(isOn);
  const [isInFront, setInFront] = useState(true);
  // The prompt itself sends the app to the back, so asking at every return would never end.
  const shouldAsk = useRef(isOn);
  const unlock = useTask(async () => {
    if (await askToUnlock()) setLocked(false);
  });

  const askIfDue = useEffectEvent(() => {
    if (shouldAsk.current) unlock.run();
    shouldAsk.current = false;
  });

  const follow = useEffectEvent((state: AppStateStatus) => {
    setInFront(state === 'active');
    if (state === 'active') askIfDue();
    if (state === 'background' && isOn && !unlock.busy) {
      shouldAsk.current = true;
      setLocked(true);
    }
  });

  useEffect(() => {
    askIfDue();
    const subscription = AppState.addEventListener('change', follow);
    return () => subscription.remove();
  }, []);

  // Hidden when not in front too, so that the app switcher's picture shows no figures.
  return { isLocked, isHidden: isLocked || (isOn && !isInFront), unlock: unlock.run };
}
