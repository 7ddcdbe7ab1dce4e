import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraDevices,
  useCameraPermission,
  usePhotoOutput,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';
import { temporaryPicture } from '../common/platform/storage/disk';
import type { CameraStatus, CameraViewProps } from './CameraView.types';
import { useForeground } from './useForeground';

type Permission = 'asking' | 'granted' | 'denied';
type SessionState = 'starting' | 'ready' | 'unavailable';

const IN_BACKGROUND = 'video-device-not-available-in-background';

/** Asks once. Android says `not-determined` after a first refusal, so its status is no guide. */
function usePermission(active: boolean): Permission {
  const { hasPermission, requestPermission } = useCameraPermission();
  const asked = useRef(false);
  const [answered, setAnswered] = useState(false);

  useEffect(() => {
    if (!active || hasPermission || asked.current) return;
    asked.current = true;
    const answer = (): void => setAnswered(true);
    requestPermission().then(answer, answer);
  }, [active, hasPermission, requestPermission]);

  if (hasPermission) return 'granted';
  return answered ? 'denied' : 'asking';
}

/** `useCameraDevice` gives nothing both while it looks and when there is no camera. */
function useDevicesListed(): boolean {
  const [listed, setListed] = useState(false);
  useEffect(() => {
    const finish = (): void => setListed(true);
    VisionCamera.createDeviceFactory().then(finish, finish);
  }, []);
  return listed;
}

/**
 * A recent Pro iPhone's main lens cannot focus on a close receipt. Given both wide lenses as one
 * device, iOS switches to the other when needed. Android's default camera does that by itself.
 */
function useRearLens(): { device?: CameraDevice; zoom?: number } {
  const main = useCameraDevice('back');
  const both = useCameraDevices().find(
    (device) => Platform.OS === 'ios' && device.position === 'back' && device.type === 'dual-wide',
  );
  // Its zoom of 1 is the ultra-wide view; the main lens takes over at the first switch.
  return both ? { device: both, zoom: both.zoomLensSwitchFactors[0] } : { device: main };
}

export function CameraView(props: CameraViewProps): ReactElement {
  const { ref, active, flash, label, onStatus, onError } = props;
  const foreground = useForeground();
  const permission = usePermission(active);
  const devicesListed = useDevicesListed();
  const { device, zoom } = useRearLens();
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  const [session, setSession] = useState<SessionState>('starting');
  const [takenAway, setTakenAway] = useState(false);
  const lastShot = useRef<Promise<unknown>>(Promise.resolve());
  const hasFlash = device?.hasFlash ?? false;

  let state: CameraStatus['state'] = takenAway ? 'unavailable' : session;
  if (permission !== 'granted') state = permission === 'denied' ? 'denied' : 'starting';
  else if (!device) state = devicesListed ? 'unavailable' : 'starting';

  const report = useEffectEvent(onStatus);
  useEffect(() => report(state === 'ready' ? { state, hasFlash } : { state }), [state, hasFlash]);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      // Asking for a flash that is not there throws.
      const flashMode = flash && hasFlash ? 'on' : 'off';
      const shot = lastShot.current.then(() => output.capturePhotoToFile({ flashMode }, {}));
      lastShot.current = shot.catch(() => {});
      return temporaryPicture((await shot).filePath);
    },
  }));

  return (
    <View style={StyleSheet.absoluteFill} accessible accessibilityRole="image" aria-label={label}>
      {permission === 'granted' && device && (
        <Camera
          style={StyleSheet.absoluteFill}
          device={device}
          outputs={[output]}
          zoom={zoom}
          // Android takes the camera from an app in the background, and does not give it back.
          isActive={active && foreground}
          resizeMode="contain"
          // A phone held flat over paper cannot tell which way is up; the screen can.
          orientationSource="interface"
          enableNativeTapToFocusGesture
          onStarted={() => {
            setSession('ready');
            setTakenAway(false);
          }}
          onStopped={() => setSession((was) => (was === 'ready' ? 'starting' : was))}
          // Another app that holds the camera is an interruption, not an error.
          onInterruptionStarted={(reason) => setTakenAway(reason !== IN_BACKGROUND)}
          onInterruptionEnded={() => setTakenAway(false)}
          onError={(error) => {
            onError(error);
            setSession('unavailable');
          }}
        />
      )}
    </View>
  );
}
