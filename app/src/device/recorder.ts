import {
  RecordingPresets,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  useAudioRecorder,
  type AudioMode,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { discardFile, readAsBase64 } from './tempFiles';

export interface Recording {
  /** `level` runs from 0 for a quiet room to 1 for a close voice. */
  status(): { seconds: number; level: number };
  /** Frees the microphone, removes the file and gives its content in base64. */
  stop(): Promise<string>;
}

const SPEECH: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  web: { mimeType: 'audio/webm' },
};
const RECORDING_MODE: AudioMode = {
  allowsRecording: true,
  // iOS refuses to record without this.
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};
const DECIBELS = { quiet: -55, loud: -10 };

/** iOS resumes the shop's music only once the audio session is given up. */
async function releaseAudio(): Promise<void> {
  await setAudioModeAsync({ ...RECORDING_MODE, allowsRecording: false });
  await setIsAudioActiveAsync(false);
}

async function startRecording(recorder: AudioRecorder): Promise<Recording> {
  // A phone names its file at the start, and a browser at the end.
  let uri: string | null = null;
  async function tidyUp() {
    if (uri) discardFile(uri);
    await releaseAudio().catch(() => undefined);
  }

  try {
    await setAudioModeAsync(RECORDING_MODE);
    // Without the options, iOS would record into the previous recording's file.
    await recorder.prepareToRecordAsync(SPEECH);
    uri = recorder.uri;
    recorder.record();
  } catch (error) {
    // Android refuses to prepare again until the failed recorder has been stopped.
    if (uri) await recorder.stop().catch(() => undefined);
    await tidyUp();
    throw error;
  }

  return {
    status() {
      const { durationMillis, metering = DECIBELS.quiet } = recorder.getStatus();
      const level = (metering - DECIBELS.quiet) / (DECIBELS.loud - DECIBELS.quiet);
      return { seconds: durationMillis / 1000, level: Math.min(Math.max(level, 0), 1) };
    },
    async stop() {
      try {
        await recorder.stop();
        uri = recorder.uri;
        return uri ? await readAsBase64(uri) : '';
      } finally {
        await tidyUp();
      }
    },
  };
}

/** Gives the way to start a recording. One runs at a time. */
export function useRecorder(): () => Promise<Recording> {
  const recorder = useAudioRecorder(SPEECH);
  return () => startRecording(recorder);
}
