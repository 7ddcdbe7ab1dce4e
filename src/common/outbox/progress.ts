/** How often a page's bytes count anew. A server that always drops them must end in a failure. */
const MOST_RECOUNTS = 2;

/** What the server has confirmed of the pages on their way. */
export interface Progress {
  /** Returns whether the offset is an advance. */
  record(pageId: string, offset: number): boolean;
  forget(pageId: string): void;
}

export function createProgress(): Progress {
  const pages = new Map<string, { furthest: number; recounts: number }>();
  return {
    record(pageId, offset) {
      const { furthest, recounts } = pages.get(pageId) ?? { furthest: 0, recounts: 0 };
      // A server that has restarted holds less than it confirmed.
      if (offset < furthest && recounts < MOST_RECOUNTS) {
        pages.set(pageId, { furthest: offset, recounts: recounts + 1 });
      }
      if (offset <= furthest) return false;
      pages.set(pageId, { furthest: offset, recounts });
      return true;
    },
    forget: (pageId) => void pages.delete(pageId),
  };
}
