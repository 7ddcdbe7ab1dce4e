import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { Animated, Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { confine, FITTED, zoomAbout, type Size, type Zoom } from './zoomGeometry';

const CLOSE_UP = 2.5;
const SWIPE = 60;

export interface ZoomHandle {
  toggle(): void;
}

interface Props {
  ref: Ref<ZoomHandle>;
  uri: string;
  label: string;
  picture: Size;
  onZoomed(zoomed: boolean): void;
  /** A sideways swipe while the whole picture is shown. */
  onSwipe(step: 1 | -1): void;
}

interface Motion {
  transform: [
    { translateX: Animated.Value },
    { translateY: Animated.Value },
    { scale: Animated.Value },
  ];
  get(): Zoom;
  set(zoom: Zoom): void;
}

/** Follows the fingers through animated values, so that no frame of a gesture renders anew. */
function createMotion(): Motion {
  const [scale, x, y] = [new Animated.Value(1), new Animated.Value(0), new Animated.Value(0)];
  let zoom = FITTED;
  return {
    transform: [{ translateX: x }, { translateY: y }, { scale }],
    get: (): Zoom => zoom,
    set(next: Zoom): void {
      zoom = next;
      scale.setValue(next.scale);
      x.setValue(next.x);
      y.setValue(next.y);
    },
  };
}

/** A picture to pinch, double-tap and pan. */
export function ZoomView({ ref, uri, label, picture, onZoomed, onSwipe }: Props): ReactNode {
  const [motion] = useState(createMotion);
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });

  function show(zoom: Zoom): void {
    motion.set(confine(zoom, picture, frame));
    onZoomed(motion.get().scale > 1);
  }

  function zoomAt(factor: number, x: number, y: number): void {
    show(zoomAbout(motion.get(), factor, x - frame.width / 2, y - frame.height / 2));
  }

  function toggle(x = frame.width / 2, y = frame.height / 2): void {
    if (motion.get().scale > 1) show(FITTED);
    else zoomAt(CLOSE_UP, x, y);
  }

  useImperativeHandle(ref, () => ({ toggle }));
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => zoomAt(scaleChange, focalX, focalY),
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = motion.get();
      show({ scale, x: x + changeX, y: y + changeY });
    },
    onDeactivate: ({ translationX, canceled }) => {
      if (canceled || motion.get().scale > 1 || Math.abs(translationX) < SWIPE) return;
      onSwipe(translationX < 0 ? 1 : -1);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => toggle(x, y),
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          style={[StyleSheet.absoluteFill, { transform: motion.transform }]}
        >
          <Image
            source={{ uri }}
            aria-hidden
            resizeMode="contain"
            resizeMethod="none"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
