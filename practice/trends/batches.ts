import type {Steps} from '../steps';

/** Light work on so many items takes Hermes a few milliseconds. */
const BATCH = 200;

/** `forEach`, with pauses. */
export function* inBatches<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => unknown,
  batch = BATCH,
): Steps<void> {
  for (let from = 0; from < items.length; from += batch) {
    items.slice(from, from + batch).forEach((item, at) => visit(item, from + at));
    yield;
  }
}
