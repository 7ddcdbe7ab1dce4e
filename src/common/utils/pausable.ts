/** Long work that yields between small steps, so that whoever runs it can pause there. */
export type Pausable<Result> = Generator<void, Result, void>;

/** For work on a row or a cell, which costs little more than a yield does. */
const ITEMS_IN_A_STEP = 8;

export function* forEachWithPauses<Item>(
  items: readonly Item[],
  visit: (item: Item, at: number) => void,
): Pausable<void> {
  for (let at = 0; at < items.length; at++) {
    visit(items[at]!, at);
    if (at % ITEMS_IN_A_STEP === 0) yield;
  }
}

export function* flatMapWithPauses<Item, Result>(
  items: readonly Item[],
  map: (item: Item, at: number) => Result | Result[],
): Pausable<Result[]> {
  const results: Result[] = [];
  yield* forEachWithPauses(items, (item, at) => {
    const mapped = map(item, at);
    if (Array.isArray(mapped)) results.push(...mapped);
    else results.push(mapped);
  });
  return results;
}

/** Runs pausable work for each item in turn, and gives its results. */
export function* runForEach<Item, Result>(
  items: readonly Item[],
  map: (item: Item) => Pausable<Result>,
): Pausable<Result[]> {
  const results: Result[] = [];
  for (const item of items) results.push(yield* map(item));
  return results;
}

export function runAtOnce<Result>(steps: Pausable<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
