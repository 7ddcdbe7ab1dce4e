import { useEffect } from 'react';
import { useCaptures } from './services';

/** Calls `read` when the screen opens, and whenever the draft's pages have other files. */
export function useReadOnChange(id: string, read: (id: string) => Promise<void>): void {
  const pageFiles = useCaptures((all) => all.get(id)?.pages.map(({ fileName }) => fileName));
  useEffect(() => void read(id), [id, pageFiles, read]);
}
