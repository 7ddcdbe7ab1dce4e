import { clamp } from '../common/utils/statistics';

export interface Size {
  width: number;
  height: number;
}

/** How a picture that was fitted to its frame is enlarged, and how far its centre has moved. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

/** Keeps the point under the fingers, given from the frame's centre, where it is. */
export function zoomAbout(zoom: Zoom, factor: number, focusX: number, focusY: number): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale;
  return { scale, x: focusX + (zoom.x - focusX) * growth, y: focusY + (zoom.y - focusY) * growth };
}

/** Stops the picture's edges at the frame's, so that it cannot be pushed out of sight. */
export function confine({ scale, x, y }: Zoom, picture: Size, frame: Size): Zoom {
  const drawn = scale * Math.min(frame.width / picture.width, frame.height / picture.height);
  const slackX = Math.max(0, picture.width * drawn - frame.width) / 2;
  const slackY = Math.max(0, picture.height * drawn - frame.height) / 2;
  return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
}
