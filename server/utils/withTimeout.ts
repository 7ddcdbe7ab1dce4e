/** Gives what `work` does or, if that takes longer than `ms`, what `late` does. */
export async function withTimeout<Result, Late>(
  ms: number,
  work: Promise<Result>,
  late: () => Late,
): Promise<Result | Late> {
  let timer: NodeJS.Timeout | undefined;
  const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, ms))).then(late);
  return Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}
