import type {Steps} from '../practice/steps';

/** About one frame. The last step of a slice runs past it. */
const SLICE_MS = 16;

/** Runs long work without blocking the thread. Gives null if `isWanted` turned false meanwhile. */
export async function inSlices<Result>(
  steps: Steps<Result>,
  isWanted: () => boolean = () => true,
): Promise<Result | null> {
  while (isWanted()) {
    const endMs = Date.now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) {
        return step.value;
      }
    } while (Date.now() < endMs);
    await new Promise<void>(resume => setTimeout(resume));
  }
  return null;
}
