import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type { GestureResponderEvent } from 'react-native';
import { size } from '../common/theme';

/** A glove's second contact comes 150 to 300 ms after the first; nobody aims at a new target sooner. */
const SETTLE_MS = 400;

interface Tap {
  control: object;
  x: number;
  y: number;
  endedAt: number;
}

const LastTapContext = createContext<{ tap?: Tap } | null>(null);
const PlaceContext = createContext<string | null>(null);

/** Lets every control inside know of the last tap on any of them. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  const [last] = useState({});
  return <LastTapContext value={last}>{children}</LastTapContext>;
}

/** For a list's row: when `place` changes, the controls inside count as having just moved. */
export function GuardMoves({ place, children }: { place: string; children: ReactNode }): ReactNode {
  return <PlaceContext value={place}>{children}</PlaceContext>;
}

type Handler = (event: GestureResponderEvent) => void;

/**
 * Drops a tap on a control that has only just appeared or moved, or that lands where the last tap
 * just did: whatever is there now was uncovered by that tap. `repeatable` allows a burst on one
 * control. Keyboards and screen readers have no point of contact, and are never held back.
 */
export function useGuardedPress(
  onPress: Handler | null | undefined,
  repeatable = false,
): { onPressIn: Handler; onPress: Handler } {
  const last = useContext(LastTapContext);
  const place = useContext(PlaceContext);
  const control = useRef<{ placedAt: number; tap?: Tap; tooSoon?: boolean }>({ placedAt: 0 });
  useLayoutEffect(() => {
    control.current.placedAt = performance.now();
  }, [place]);

  function followsLastTap(x: number, y: number, now: number): boolean {
    const tap = last?.tap;
    if (!tap || (repeatable && tap.control === control)) return false;
    return now - tap.endedAt < SETTLE_MS && Math.hypot(x - tap.x, y - tap.y) < size.target;
  }

  return {
    onPressIn({ nativeEvent: { pageX: x, pageY: y } }) {
      const now = performance.now();
      const state = control.current;
      state.tap = x || y ? { control, x, y, endedAt: now } : undefined;
      state.tooSoon = state.tap && (now - state.placedAt < SETTLE_MS || followsLastTap(x, y, now));
    },

    onPress(event) {
      const { tap, tooSoon } = control.current;
      control.current.tap = control.current.tooSoon = undefined;
      if (tooSoon) return;
      onPress?.(event);
      if (!tap || !last) return;
      last.tap = Object.assign(tap, { endedAt: performance.now() });
      // A slow render delays the second tap's event too, so the time runs from the next frame.
      requestAnimationFrame(() => (tap.endedAt = performance.now()));
    },
  };
}
