/**
 * Long work that can be paused. It yields every few milliseconds, so that whoever runs it can let
 * the microphone and the screen have their turn.
 */
export type Steps<Result> = Generator<void, Result, void>;

/** Runs the work to its end at once. */
export function finish<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
  }
}

/** A plain loop over so many items takes a few milliseconds on Hermes. */
const ITEMS_PER_STEP = 1000;

export function* eachInSteps<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Steps<void> {
  for (let from = 0; from < items.length; from += ITEMS_PER_STEP) {
    visitRange(items, from, Math.min(items.length, from + ITEMS_PER_STEP), visit);
    yield;
  }
}

// Hermes runs a loop slower inside a generator.
function visitRange<Item>(
  items: readonly Item[],
  from: number,
  to: number,
  visit: (item: Item, index: number) => void,
) {
  for (let index = from; index < to; index++) {
    visit(items[index], index);
  }
}
