import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  hasTorch,
  openRearCamera,
  setTorch,
  takeFrame,
} from '../common/platform/pictures/camera.web';
import type { CameraViewProps } from './CameraView.types';

// `contain`, so that the user frames exactly what will be stored.
const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};

/** Calls back when a camera that was refused or lost may have become usable. */
function whenCameraMayBeUsable(retry: () => void, signal: AbortSignal): void {
  navigator.mediaDevices.addEventListener('devicechange', retry, { signal });
  document.addEventListener('visibilitychange', () => !document.hidden && retry(), { signal });
  navigator.permissions.query({ name: 'camera' }).then(
    (permission) => permission.addEventListener('change', retry, { signal }),
    // Some browsers cannot be asked; coming back to the tab still retries.
    () => undefined,
  );
}

export function CameraView(props: CameraViewProps): ReactElement {
  const { ref, active, flash, label, onStatus, onError } = props;
  const video = useRef<HTMLVideoElement>(null);
  const [torchTrack, setTorchTrack] = useState<MediaStreamTrack | null>(null);
  const [attempt, setAttempt] = useState(0);
  const report = useEffectEvent(onStatus);
  const reportError = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({
    takePicture: () =>
      video.current ? takeFrame(video.current) : Promise.reject(new Error('The camera is closed.')),
  }));

  useEffect(() => {
    const element = video.current;
    if (!active || !element) return;
    const closing = new AbortController();
    const { signal } = closing;
    const retry = (): void => setAttempt((count) => count + 1);

    const show = async (): Promise<void> => {
      const stream = await openRearCamera();
      const [track] = stream.getVideoTracks();
      if (!track || signal.aborted) return track?.stop();
      signal.addEventListener('abort', () => track.stop());
      // A phone ends the track when a call or another app takes the camera.
      track.addEventListener('ended', retry, { signal });
      element.srcObject = stream;
      await element.play();
      if (signal.aborted) return;
      setTorchTrack(hasTorch(track) ? track : null);
      report({ state: 'ready', hasFlash: hasTorch(track) });
    };

    report({ state: 'starting' });
    show().catch((error: Error) => {
      if (signal.aborted) return;
      reportError(error);
      report({ state: error.name === 'NotAllowedError' ? 'denied' : 'unavailable' });
      whenCameraMayBeUsable(retry, signal);
    });
    return () => closing.abort();
  }, [active, attempt]);

  useEffect(() => {
    // A torch that will not light is plain to see, and the camera works without it.
    if (torchTrack) setTorch(torchTrack, flash).catch((error) => reportError(error));
  }, [torchTrack, flash]);

  return <video ref={video} aria-label={label} style={videoStyle} muted playsInline />;
}
