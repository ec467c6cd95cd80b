import type { Ref } from 'react';

export interface Shutter {
  /** Gives the address of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  isTorchOn: boolean;
  onReady(camera: { hasTorch: boolean }): void;
  onFail(): void;
}
