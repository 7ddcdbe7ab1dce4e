import { useDeferredValue, useEffect } from 'react';
import { useCaptures } from './services';

/** Calls `read` when the screen opens, and whenever the draft's pages have other files. */
export function useReadOnChange(id: string, read: (id: string) => Promise<void>): void {
  const pageFiles = useCaptures((all) => all.get(id)?.pages.map(({ fileName }) => fileName));
  // Deferred, so that the new thumbnail is drawn before the engine sets to work.
  const drawnFiles = useDeferredValue(pageFiles);
  useEffect(() => void read(id), [id, drawnFiles, read]);
}
