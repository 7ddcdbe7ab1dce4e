/**
 * Lets many callers share runs of a task. One run goes at a time, and each caller waits for a run
 * that began after its call.
 */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  let latest: Promise<void> = Promise.resolve();
  let waiting = false;
  const begin = (): Promise<void> => {
    waiting = false;
    return task();
  };
  return () => {
    if (!waiting) latest = latest.then(begin, begin);
    waiting = true;
    return latest;
  };
}
