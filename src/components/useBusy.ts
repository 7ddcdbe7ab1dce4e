import { useState } from 'react';

/** Whether the work last given to `during` is still going on. */
export function useBusy(): [
  busy: boolean,
  during: <Result>(work: Promise<Result>) => Promise<Result>,
] {
  const [busy, setBusy] = useState(false);
  return [
    busy,
    (work) => {
      setBusy(true);
      return work.finally(() => setBusy(false));
    },
  ];
}
