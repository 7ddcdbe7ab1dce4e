import { transfer } from 'comlink';
import { onImageThread } from './imageThread.web';
import { lendBlob } from './pictures.web';
import type { Picture } from '../../interfaces/pictures';

/**
 * Unasked, a browser gives 640 × 480. A square ideal suits a phone held either way, and with no
 * resizing the browser picks the sensor's nearest mode instead of cropping to it.
 */
const REAR_CAMERA = {
  facingMode: 'environment',
  width: { ideal: 4096 },
  height: { ideal: 4096 },
  resizeMode: 'none',
};

export function openRearCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: REAR_CAMERA });
}

export function hasTorch(track: MediaStreamTrack): boolean {
  return Boolean((track.getCapabilities() as { torch?: boolean }).torch);
}

export function setTorch(track: MediaStreamTrack, torch: boolean): Promise<void> {
  // New constraints replace the old ones, so the size is asked for again.
  return track.applyConstraints({ ...REAR_CAMERA, advanced: [{ torch } as object] });
}

/** Takes the frame that is showing now, however many earlier ones are still being encoded. */
export async function takeFrame(video: HTMLVideoElement): Promise<Picture> {
  const grabbed = createImageBitmap(video);
  const blob = await onImageThread(async (worker) => {
    const frame = await grabbed;
    return worker.encodeFrame(transfer(frame, [frame]));
  });
  return lendBlob(blob);
}
