import { useEffect, useRef, useState } from 'react';
import type { Headway, Watcher } from '../services/archive/steps';
import { useTask } from './useTask';

const STARTING: Headway = { label: 'Getting ready', share: 0 };

/** A task with progress, which Cancel or leaving the screen stops. The screen shows its `error`. */
export function useLongTask<Args extends unknown[]>(
  work: (watcher: Required<Watcher>, ...args: Args) => Promise<unknown>,
) {
  const canceller = useRef<AbortController>(null);
  const [headway, onHeadway] = useState(STARTING);
  useEffect(() => () => canceller.current?.abort(), []);

  const task = useTask(
    (...args: Args) => {
      canceller.current = new AbortController();
      onHeadway(STARTING);
      return work({ signal: canceller.current.signal, onHeadway }, ...args);
    },
    { inline: true },
  );
  return { ...task, headway, cancel: () => canceller.current?.abort() };
}
