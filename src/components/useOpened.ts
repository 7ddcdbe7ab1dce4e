import { useEffect, useState } from 'react';

/**
 * What `open` resolves with, and undefined until then. It is closed when `open` changes, so both
 * functions must be memoized.
 */
export function useOpened<Value>(
  open: () => Promise<Value>,
  close: (value: Value) => unknown,
): Value | undefined {
  const [opened, setOpened] = useState<{ by: typeof open; value: Value }>();
  useEffect(() => {
    let wanted = true;
    const opening = open();
    void opening.then((value) => wanted && setOpened({ by: open, value }));
    return () => {
      wanted = false;
      setOpened(undefined);
      void opening.then(close);
    };
  }, [close, open]);
  // A recycled list row must not show the picture of the item that it held before.
  return opened?.by === open ? opened.value : undefined;
}
