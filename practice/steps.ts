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
