import { useState } from 'react';

/** A browser reports the user's text size only as the size of the root element's font. */
export function useTextScale(): number {
  const [scale] = useState(
    () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
  );
  return scale;
}
