import { useEffect, useImperativeHandle, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import type { ViewfinderProps } from './Viewfinder.types';

export function Viewfinder({ ref, isTorchOn, onReady, onFail }: ViewfinderProps) {
  const hasTorch = useCameraDevice('back')?.hasTorch ?? false;
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  const [isInFront, setInFront] = useState(true);
  const [isRunning, setRunning] = useState(false);
  const torchMode = isTorchOn ? 'on' : 'off';

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setInFront(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  useImperativeHandle(ref, () => ({
    takePhoto: async () =>
      `file://${(await output.capturePhotoToFile({ flashMode: 'off' }, {})).filePath}`,
  }));

  return (
    <Camera
      device="back"
      outputs={[output]}
      isActive={isInFront}
      // Android fails even to turn a torch off if there is none, or the camera is not yet running.
      torchMode={hasTorch && isRunning ? torchMode : undefined}
      // A phone held flat over a table cannot tell which way up it is.
      orientationSource="interface"
      resizeMode="contain"
      enableNativeTapToFocusGesture
      onStarted={() => {
        setRunning(true);
        onReady({ hasTorch });
      }}
      onStopped={() => setRunning(false)}
      onError={onFail}
      style={StyleSheet.absoluteFill}
    />
  );
}
