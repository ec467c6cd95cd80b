import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { ViewfinderProps } from './Viewfinder.types';

const BACK_CAMERA = { video: { facingMode: 'environment', width: 2560, height: 1920 } };
const WHOLE_FRAME = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

function hasTorch(track: MediaStreamTrack | undefined): boolean {
  const abilities = track?.getCapabilities?.() ?? {};
  return 'torch' in abilities && !!abilities.torch;
}

async function grabFrame(video: HTMLVideoElement | null): Promise<string> {
  if (!video) throw new Error('The camera has closed.');
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 1 }));
}

export function Viewfinder({ ref, isTorchOn, onReady, onFail }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia(BACK_CAMERA).catch(() => fail());
    void opening.then((stream) => {
      if (!stream || !video.current) return;
      const [opened] = stream.getVideoTracks();
      opened?.addEventListener('ended', () => fail());
      video.current.srcObject = stream;
      setTrack(opened);
    });
    return () => void opening.then((stream) => stream?.getTracks().forEach((each) => each.stop()));
  }, []);

  useEffect(() => {
    if (!hasTorch(track)) return;
    const advanced = [{ torch: isTorchOn } as MediaTrackConstraintSet];
    // The photo can be taken without it.
    track?.applyConstraints({ advanced }).catch(() => undefined);
  }, [track, isTorchOn]);

  useImperativeHandle(ref, () => ({ takePhoto: () => grabFrame(video.current) }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={() => onReady({ hasTorch: hasTorch(track) })}
      style={WHOLE_FRAME}
    />
  );
}
