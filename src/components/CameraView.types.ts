import type { Ref } from 'react';
import type { Picture } from '../common/interfaces/pictures';

export type CameraStatus =
  { state: 'starting' | 'denied' | 'unavailable' } | { state: 'ready'; hasFlash: boolean };

export interface CameraHandle {
  /** Call only while ready. Calls may overlap; they resolve in the order made. */
  takePicture(): Promise<Picture>;
}

/**
 * The view fills its parent and draws only the live picture. It asks for permission when it first
 * becomes active, and notices a grant made later in the system's settings.
 */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** False lets go of the camera. */
  active: boolean;
  flash: boolean;
  /** What a screen reader calls the live picture. */
  label: string;
  onStatus(status: CameraStatus): void;
  /** Why the camera failed, for the log. */
  onError(error: unknown): void;
}
