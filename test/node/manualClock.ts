/** A clock that moves only when the test moves it. */
export function createManualClock(start = Date.now()) {
  const timers = new Set<{ due: number; run: () => void }>();
  let elapsed = 0;
  let offset = start;

  function nextBy(limit: number) {
    return [...timers].filter(({ due }) => due <= limit).sort((a, b) => a.due - b.due)[0];
  }

  return {
    now: () => offset + elapsed,

    after(delayMs: number, run: () => void) {
      const timer = { due: elapsed + Math.max(0, delayMs), run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    /** Runs the timers that fall due on the way, in order. */
    advance(ms: number) {
      const end = elapsed + ms;
      for (let timer = nextBy(end); timer; timer = nextBy(end)) {
        timers.delete(timer);
        elapsed = timer.due;
        timer.run();
      }
      elapsed = end;
    },

    /** Sets the wall clock as a user would: timers are not affected. */
    jump(ms: number) {
      offset += ms;
    },

    /** How long until the next timer, or Infinity if there is none. */
    untilNext: () => (nextBy(Infinity)?.due ?? Infinity) - elapsed,
  };
}

export type ManualClock = ReturnType<typeof createManualClock>;
