import type { Sensor, SensorAccess } from './access.types';

const accessTo = (name: Sensor, constraints: MediaStreamConstraints): SensorAccess => ({
  isGranted: async () => (await navigator.permissions.query({ name })).state === 'granted',
  async ask() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia(constraints);
      stream.getTracks().forEach((track) => track.stop());
      return 'granted';
    } catch (error) {
      return error instanceof Error && error.name === 'NotAllowedError' ? 'blocked' : 'missing';
    }
  },
});

export const SENSORS: Record<Sensor, SensorAccess> = {
  microphone: accessTo('microphone', { audio: true }),
  camera: accessTo('camera', { video: { facingMode: 'environment' } }),
};

/** No page may open a browser's settings. */
export const openSettings: (() => Promise<void>) | null = null;
