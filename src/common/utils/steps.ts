/** Long work that yields between small steps, so that whoever runs it can pause there. */
export type Steps<Result> = Generator<void, Result, void>;

/** For work on a row or a cell, which costs little more than a yield does. */
const ITEMS_IN_A_STEP = 8;

export function* forEachInSteps<Item>(
  items: readonly Item[],
  visit: (item: Item, at: number) => void,
): Steps<void> {
  for (let at = 0; at < items.length; at++) {
    visit(items[at]!, at);
    if (at % ITEMS_IN_A_STEP === 0) yield;
  }
}

export function* flatMapInSteps<Item, Result>(
  items: readonly Item[],
  map: (item: Item, at: number) => Result | Result[],
): Steps<Result[]> {
  const results: Result[] = [];
  yield* forEachInSteps(items, (item, at) => {
    const mapped = map(item, at);
    if (Array.isArray(mapped)) results.push(...mapped);
    else results.push(mapped);
  });
  return results;
}

/** Maps each item by work that has steps of its own. */
export function* mapBySteps<Item, Result>(
  items: readonly Item[],
  map: (item: Item) => Steps<Result>,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) results.push(yield* map(item));
  return results;
}

export function runAtOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
