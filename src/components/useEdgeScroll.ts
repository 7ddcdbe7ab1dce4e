import { useEffect, useState } from 'react';
import { clamp } from '../common/utils/statistics';

/** A dragged item scrolls its row from this near to either end. */
const EDGE = 24;
const STEP = 6;
const STEP_MS = 16;

export interface EdgeScroll {
  /** Tell it of the row's scroll position and sizes as they change. */
  update(row: Partial<Row>): void;
  /** `place` is given how far the item is from where it began: by finger and scrolling together. */
  start(item: { left: number; width: number }, place: (distance: number) => void): void;
  move(fingerDistance: number): void;
  /** Returns the final distance. */
  stop(): number;
}

interface Row {
  offset: number;
  width: number;
  contentWidth: number;
  scrollTo(offset: number): void;
}

function createEdgeScroll(): EdgeScroll {
  const row: Row = { offset: 0, width: 0, contentWidth: 0, scrollTo: () => undefined };
  let drag: { place(distance: number): void; timer: ReturnType<typeof setInterval> } | undefined;
  let [finger, scrolled] = [0, 0];

  function stop(): number {
    clearInterval(drag?.timer);
    drag = undefined;
    return finger + scrolled;
  }

  return {
    stop,
    update: (change) => void Object.assign(row, change),

    start({ left, width }, place) {
      stop();
      [finger, scrolled] = [0, 0];
      // Scroll events come late, so the position is counted from here.
      const from = row.offset;
      function step(): void {
        const shownAt = left + finger - from;
        const backwards = finger < 0 && shownAt < EDGE;
        if (!backwards && !(finger > 0 && shownAt + width > row.width - EDGE)) return;
        const wanted = from + scrolled + (backwards ? -STEP : STEP);
        const offset = clamp(wanted, 0, row.contentWidth - row.width);
        scrolled = offset - from;
        row.scrollTo(offset);
        place(finger + scrolled);
      }
      drag = { place, timer: setInterval(step, STEP_MS) };
    },

    move(fingerDistance) {
      finger = fingerDistance;
      drag?.place(finger + scrolled);
    },
  };
}

/** Scrolls a row for as long as one of its items is held at either end. */
export function useEdgeScroll(): EdgeScroll {
  const [edgeScroll] = useState(createEdgeScroll);
  useEffect(() => () => void edgeScroll.stop(), [edgeScroll]);
  return edgeScroll;
}
