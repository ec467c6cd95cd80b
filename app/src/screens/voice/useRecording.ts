import { MAX_RECORDING_SECONDS } from '@tillnote/core/limits';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { toast } from '../../components/overlays/toast';
import { useRecorder, type Recording } from '../../device/recorder';

export interface Meter {
  seconds: number;
  /** One for each tick so far. There are none while the microphone is opening. */
  levels: number[];
}

const TICK_MS = 80;
const NO_START = 'The microphone did not start. Close any app that is using it and try again.';

/** One recording at a time. It ends by itself at the limit, and is dropped if the app is left. */
export function useRecording(onRecorded: (audio: string) => unknown) {
  const startRecorder = useRecorder();
  const current = useRef<{ opening: Promise<Recording>; open?: Recording; isEnding?: boolean }>(
    null,
  );
  const [meter, setMeter] = useState<Meter | null>(null);
  const isRecording = !!meter;

  function clear() {
    current.current = null;
    setMeter(null);
  }

  async function start() {
    if (current.current) return;
    current.current = { opening: startRecorder() };
    const take = current.current;
    setMeter({ seconds: 0, levels: [] });
    try {
      take.open = await take.opening;
    } catch {
      clear();
      toast(NO_START, { failed: true });
    }
  }

  async function end(isWanted: boolean) {
    const take = current.current;
    if (!take || take.isEnding) return;
    take.isEnding = true;
    const recording = await take.opening.catch(() => null);
    if (!recording) return;
    const audio = await recording.stop().catch(() => '');
    if (current.current !== take) return;
    clear();
    if (isWanted) onRecorded(audio);
  }

  const tick = useEffectEvent(() => {
    if (!current.current?.open || current.current.isEnding) return;
    const { seconds, level } = current.current.open.status();
    setMeter((shown) => shown && { seconds, levels: [...shown.levels, level] });
    if (seconds >= MAX_RECORDING_SECONDS) void end(true);
  });
  const drop = useEffectEvent(() => void end(false));

  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => tick(), TICK_MS);
    const watch = AppState.addEventListener('change', (state) => state === 'background' && drop());
    return () => {
      clearInterval(timer);
      watch.remove();
    };
  }, [isRecording]);

  useEffect(
    () => () => {
      drop();
      current.current = null;
    },
    [],
  );

  return { meter, start, finish: () => end(true), cancel: () => end(false) };
}
