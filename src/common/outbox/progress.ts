/** What the server has confirmed of the pages on their way. Bytes that go twice count once. */
export interface Progress {
  /** Returns whether the offset is further than any before. */
  record(pageId: string, offset: number): boolean;
  forget(pageId: string): void;
  /** Grows with each advance of any page. */
  advances(): number;
}

export function createProgress(): Progress {
  const furthest = new Map<string, number>();
  let advances = 0;
  return {
    record(pageId, offset) {
      if (offset <= (furthest.get(pageId) ?? 0)) return false;
      furthest.set(pageId, offset);
      advances++;
      return true;
    },
    forget: (pageId) => void furthest.delete(pageId),
    advances: () => advances,
  };
}
