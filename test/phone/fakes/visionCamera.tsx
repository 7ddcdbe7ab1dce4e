import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import type * as Real from 'react-native-vision-camera';
import { changes, phone } from '../phone';
import { photo } from '../pictures';
import { writeShot } from './cache';

type Output = Pick<Real.CameraPhotoOutput, 'capturePhotoToFile'>;

const attached = new WeakSet<Output>();

async function requestPermission(): Promise<boolean> {
  phone.cameraPrompts++;
  await Promise.resolve();
  const refused = Platform.OS === 'android' ? 'not-determined' : 'denied';
  if (phone.cameraPermission === 'not-determined') {
    phone.cameraPermission = phone.allowsCamera ? 'authorized' : refused;
  }
  changes.emit('appState', phone.appState);
  return phone.cameraPermission === 'authorized';
}

/** The library looks again after a request, and whenever the app becomes active. */
function onAppState(listener: () => void): () => void {
  changes.on('appState', listener);
  return () => changes.off('appState', listener);
}

export const useCameraPermission: typeof Real.useCameraPermission = () => {
  const status = useSyncExternalStore(onAppState, () => phone.cameraPermission);
  return {
    status,
    requestPermission,
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
  };
};

export const VisionCamera = { createDeviceFactory: async (): Promise<object> => ({}) };

type Device = Pick<Real.CameraDevice, 'type' | 'position' | 'hasFlash' | 'zoomLensSwitchFactors'>;

export function useCameraDevices(): Device[] {
  if (phone.camera === 'missing') return [];
  return phone.lenses.map((type) => ({
    type,
    position: 'back',
    hasFlash: phone.camera === 'present',
    zoomLensSwitchFactors: type === 'dual-wide' ? [2] : [],
  }));
}

/** With no filter, the library gives the fixed main lens. */
export function useCameraDevice(): Device | undefined {
  return useCameraDevices().find(({ type }) => type === 'wide-angle');
}

export function usePhotoOutput(): Output {
  const [output] = useState<Output>(() => ({
    async capturePhotoToFile({ flashMode = 'off' }) {
      if (!attached.has(this)) throw new Error('Photo Output is not yet attached');
      if (flashMode === 'on' && phone.camera === 'noFlash') throw new Error('No flash');
      await phone.focusing;
      if (!attached.has(this)) throw new Error('Camera is closed');
      phone.flashModes.push(flashMode);
      return { filePath: writeShot(phone.photos.shift() ?? (await photo('grey'))) };
    },
  }));
  return output;
}

export function Camera(props: Real.CameraViewProps): null {
  const { isActive, outputs, onStarted, onStopped, onError, onInterruptionStarted } = props;
  const interrupt = useEffectEvent(() => onInterruptionStarted?.('unknown'));
  const output = outputs?.[0] as unknown as Output;
  const tell = useEffectEvent((running: boolean) => (running ? onStarted : onStopped)?.());
  const revoke = useEffectEvent(() => {
    attached.delete(output);
    onError?.(new Error('The camera was disabled'));
  });
  const start = useEffectEvent(() => {
    attached.add(output);
    phone.lensInUse = { type: (props.device as Real.CameraDevice).type, zoom: props.zoom };
    tell(true);
  });
  useEffect(() => {
    if (!isActive) return;
    if (phone.camera === 'inUse') return interrupt();
    start();
    // Android revokes a camera that runs in the background, and only a new start brings it back.
    const unwatch = onAppState(() => {
      if (Platform.OS === 'android' && phone.appState === 'background') revoke();
    });
    return () => {
      unwatch();
      attached.delete(output);
      phone.lensInUse = null;
      tell(false);
    };
  }, [isActive, output]);
  return null;
}
