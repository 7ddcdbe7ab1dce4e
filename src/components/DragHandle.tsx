import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { Point } from '../common/scan/geometry';
import { strings } from '../common/strings';
import { radius } from '../common/theme';
import { themed } from '../common/theme/themed';

/** Wider than a gloved fingertip. The ring is hollow, so that its place can be seen in it. */
export const HANDLE = 72;
const RING = 40;
const STEPS = { left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] } as const;
const DIRECTIONS = ['left', 'right', 'up', 'down'] as const;

interface Props {
  label: string;
  /** Of its top left corner in its parent. */
  at: Point;
  /** How far an arrow key or a screen reader's action moves it. */
  keyStep?: number;
  onMove(to: Point): void;
}

/** It moves by as much as the finger does, so it can be held off centre and does not jump. */
export function DragHandle({ label, at: [x, y], keyStep = 8, onMove }: Props): ReactNode {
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
    if (direction) onMove([x + STEPS[direction][0] * keyStep, y + STEPS[direction][1] * keyStep]);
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

const useStyles = themed((colors) => ({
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
