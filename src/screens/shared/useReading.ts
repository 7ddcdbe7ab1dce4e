import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from './services';

/** Calls `read` when the screen opens, and whenever the draft's pages have other files. */
export function useReading(id: string, read: (id: string) => Promise<void>): void {
  const pageFiles = useStore(useServices().captures.state, ({ all }) =>
    all
      .get(id)
      ?.pages.map(({ fileName }) => fileName)
      .join(),
  );
  useEffect(() => void read(id), [id, pageFiles, read]);
}
