export type Sensor = 'microphone' | 'camera';

/** `refused` can be asked for again; `blocked` can only be changed in settings. */
export type Access = 'granted' | 'refused' | 'blocked' | 'missing';

export interface SensorAccess {
  isGranted(): Promise<boolean>;
  /** Shows the system's question, if it is still willing to. */
  ask(): Promise<Access>;
}
