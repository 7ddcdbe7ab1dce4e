import { useRef, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { drawBar } from '../common/scan/bars';
import { distance, type Point } from '../common/scan/geometry';
import { strings } from '../common/strings';
import { useColors } from '../common/theme/themed';
import { clamp } from '../common/utils/statistics';
import { DragHandle, HANDLE } from './DragHandle';
import type { Size } from './zoomGeometry';

/** A shorter drag is a brush of the glove, and leaves the bar where it is. */
const LEAST_DRAG = 24;
const KEY_STEP = 4;

/** In the picture's pixels. */
export interface Bar {
  ends: readonly [Point, Point];
  thickness: number;
}

interface Props {
  uri: string;
  picture: Size;
  bar: Bar;
  /** The part of the picture that fills the width, as its middle and its width. Else all of it. */
  closeUp: { middle: Point; width: number } | undefined;
  onChange(bar: Bar): void;
}

/** A page with one bar. A drag on the page draws it anew, and each end has a handle. */
export function BarEditor({ uri, picture, bar, closeUp, onChange }: Props): ReactNode {
  const colors = useColors();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const [width, height] = [frame.width - HANDLE, frame.height - HANDLE];
  const fit = Math.min(width / picture.width, height / picture.height);
  const scale = closeUp ? Math.max(fit, width / closeUp.width) : fit;
  const middle = closeUp?.middle ?? [picture.width / 2, picture.height / 2];
  const [left, top] = [frame.width / 2 - middle[0] * scale, frame.height / 2 - middle[1] * scale];
  const toFrame = ([x, y]: Point): Point => [left + x * scale, top + y * scale];
  const toPicture = ([x, y]: Point): Point => [
    clamp((x - left) / scale, 0, picture.width),
    clamp((y - top) / scale, 0, picture.height),
  ];

  function setEnds(...ends: [Point, Point]): void {
    if (distance(...ends) * scale >= LEAST_DRAG) onChange({ ...bar, ends });
  }

  const start = useRef<Point>([0, 0]);
  const draw = usePanGesture({
    testID: 'draw bar',
    minDistance: 0,
    onBegin: ({ x, y }) => void (start.current = [x, y]),
    onUpdate: ({ x, y }) => setEnds(toPicture(start.current), toPicture([x, y])),
  });

  function moveEnd(at: number, [x, y]: Point): void {
    const to = toPicture([x + HANDLE / 2, y + HANDLE / 2]);
    setEnds(at === 0 ? to : bar.ends[0], at === 0 ? bar.ends[1] : to);
  }

  const outline = drawBar(...bar.ends, bar.thickness).map(toFrame);
  const size = { width: picture.width * scale, height: picture.height * scale };
  return (
    <View
      testID="bar-editor"
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={styles.frame}
    >
      {fit > 0 && (
        <>
          <GestureDetector gesture={draw}>
            <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
              <View style={[styles.untouched, { left, top }]}>
                <Image source={{ uri }} style={size} />
              </View>
              <Svg width={frame.width} height={frame.height} style={styles.untouched}>
                {/* The print shows through, so that the user sees what will be lost. */}
                <Path d={`M${outline.join('L')}Z`} fillOpacity={0.6} stroke={colors.accent} />
              </Svg>
            </View>
          </GestureDetector>
          {strings().scanning.barEnds.map((label, at) => {
            const [x, y] = toFrame(bar.ends[at]!);
            return (
              <DragHandle
                key={at}
                label={label}
                at={[x - HANDLE / 2, y - HANDLE / 2]}
                keyStep={KEY_STEP}
                onMove={(to) => moveEnd(at, to)}
              />
            );
          })}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  untouched: { position: 'absolute', pointerEvents: 'none' },
});
