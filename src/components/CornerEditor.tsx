import { useRef, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { isConvex, mapCorners, WHOLE, type Corners, type Point } from '../common/scan/geometry';
import { strings } from '../common/strings';
import { radius } from '../common/theme';
import { themed, useColors } from '../common/theme/themed';
import type { Size } from './zoomGeometry';

/** Wider than a gloved fingertip. The ring is hollow, so that the corner can be seen in it. */
const HANDLE = 72;
const RING = 40;
/** The shortest side of a crop, as a share of the photo. */
const LEAST_SIDE = 0.05;
const KEY_STEP = 8;
const STEPS = { left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] } as const;
const DIRECTIONS = ['left', 'right', 'up', 'down'] as const;

const inside = (place: number): number => Math.max(0, Math.min(1, place));
const onPhoto = ([x, y]: Point): Point => [inside(x), inside(y)];

function isUsable(corners: Corners): boolean {
  const isApart = ([x, y]: Point, at: number): boolean => {
    const [nextX, nextY] = corners[(at + 1) % 4]!;
    return Math.hypot(nextX - x, nextY - y) >= LEAST_SIDE;
  };
  return isConvex(corners) && corners.every(isApart);
}

/** The scanner's corners can lie outside the photo, where no finger could reach them. */
export function reachable(corners: Corners = WHOLE): Corners {
  const moved = mapCorners(corners, onPhoto);
  return isUsable(moved) ? moved : WHOLE;
}

interface HandleProps {
  label: string;
  at: Point;
  onMove(to: Point): void;
}

/** It moves by as much as the finger does, so it can be held off centre and does not jump. */
function Handle({ label, at: [x, y], onMove }: HandleProps): ReactNode {
  const styles = useStyles();
  const from = useRef<Point>([x, y]);
  const drag = usePanGesture({
    testID: label,
    minDistance: 0,
    onBegin: () => void (from.current = [x, y]),
    onUpdate: ({ translationX, translationY }) =>
      onMove([from.current[0] + translationX, from.current[1] + translationY]),
  });
  function step(name: string): void {
    const direction = DIRECTIONS.find((it) => name.toLowerCase().endsWith(it));
    if (direction) onMove([x + STEPS[direction][0] * KEY_STEP, y + STEPS[direction][1] * KEY_STEP]);
  }
  const { moveCorner } = strings().scanning;
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        focusable
        role="button"
        aria-label={label}
        accessibilityActions={DIRECTIONS.map((name) => ({ name, label: moveCorner[name] }))}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        onKeyDown={({ nativeEvent }) => step(nativeEvent.key)}
        style={[styles.handle, { left: x, top: y }]}
      >
        <View style={styles.ring} />
      </View>
    </GestureDetector>
  );
}

interface Props {
  uri: string;
  picture: Size;
  /** As fractions of the picture. */
  corners: Corners;
  onChange(corners: Corners): void;
}

/** A photo with four corners to drag. A move that would cross or fold the outline is ignored. */
export function CornerEditor({ uri, picture, corners, onChange }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const scale = Math.min(
    (frame.width - HANDLE) / picture.width,
    (frame.height - HANDLE) / picture.height,
  );
  const [width, height] = [picture.width * scale, picture.height * scale];
  const points = mapCorners(corners, ([x, y]) => [x * width, y * height]);
  const outline = `M${points.join('L')}Z`;

  function move(corner: Point, [x, y]: Point): void {
    const to = onPhoto([x / width, y / height]);
    const moved = mapCorners(corners, (point) => (point === corner ? to : point));
    if (isUsable(moved)) onChange(moved);
  }

  return (
    <View
      testID="corner-editor"
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={styles.frame}
    >
      {scale > 0 && (
        // Android gives no touch to what lies outside its parent, so the handles get a margin.
        <View style={{ width: width + HANDLE, height: height + HANDLE, padding: HANDLE / 2 }}>
          <View aria-hidden style={{ width, height }}>
            <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
              <Path
                d={`M0,0H${width}V${height}H0Z${outline}`}
                fillRule="evenodd"
                fillOpacity={0.55}
              />
              <Path d={outline} fill="none" stroke={colors.accent} strokeWidth={3} />
            </Svg>
          </View>
          {strings().scanning.corners.map((label, at) => (
            <Handle
              key={at}
              label={label}
              at={points[at]!}
              onMove={(to) => move(corners[at]!, to)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: RING,
    height: RING,
    borderWidth: 5,
    borderRadius: radius.round,
    borderColor: colors.accent,
    outlineWidth: 2,
    outlineColor: colors.ground,
    outlineStyle: 'solid',
  },
}));
