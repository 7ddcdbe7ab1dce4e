import { useEffect, useState } from 'react';

/** A browser reports the user's text size only as the size of the root element's font. */
const readScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** No event tells of a new text size, so it is read again whenever the window is laid out anew. */
export function useTextScale(): number {
  const [scale, setScale] = useState(readScale);
  useEffect(() => {
    const update = (): void => setScale(readScale());
    addEventListener('resize', update);
    return () => removeEventListener('resize', update);
  }, []);
  return scale;
}
