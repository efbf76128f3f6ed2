import type {Steps} from '../practice/steps';

/** Under one frame. The last step of a slice runs past it. */
const SLICE_MS = 12;

const waiting = new Set<() => void>();
let isOnScreen = true;

/** Work takes no breaks off the screen: nobody waits there, and Android stops the timers. */
export function setOnScreen(isOn: boolean): void {
  isOnScreen = isOn;
  waiting.forEach(resume => !isOn && resume());
  waiting.clear();
}

type Schedule = (task: () => void) => unknown;

const CHECK_HOLDS_EVERY_MS = 50;
let holdCount = 0;

/** Holds all work that is scheduled `whenIdle`, until the returned function is called. */
export function holdBackgroundWork(): () => void {
  holdCount += 1;
  return () => {
    holdCount -= 1;
  };
}

export const whenIdle = (task: () => void, waitMs = 0): unknown =>
  setTimeout(() => (holdCount > 0 ? whenIdle(task, CHECK_HOLDS_EVERY_MS) : task()), waitMs);

/** Ends the present task, so that sound, touches and drawing have their turn. */
function nextTask(schedule: Schedule): Promise<void> {
  return new Promise(resume => {
    waiting.add(resume);
    schedule(() => {
      waiting.delete(resume);
      resume();
    });
  });
}

/** Times the slices of one job. A loop of short steps awaits `pause()` between them. */
export class Slicer {
  private startMs = Date.now();

  constructor(private readonly schedule: Schedule = task => setTimeout(task)) {}

  get isDue(): boolean {
    // The clock may be set back meanwhile.
    return isOnScreen && Math.abs(Date.now() - this.startMs) >= SLICE_MS;
  }

  /** Takes a break if this slice is used up. */
  async pause(): Promise<void> {
    if (this.isDue) {
      await nextTask(this.schedule);
      this.startMs = Date.now();
    }
  }

  /** Gives null if `isWanted` turned false meanwhile. */
  run<Result>(steps: Steps<Result>): Promise<Result>;
  run<Result>(steps: Steps<Result>, isWanted?: () => boolean): Promise<Result | null>;
  async run<Result>(steps: Steps<Result>, isWanted = () => true): Promise<Result | null> {
    while (isWanted()) {
      while (!this.isDue) {
        const step = steps.next();
        if (step.done) {
          return step.value;
        }
      }
      await this.pause();
    }
    return null;
  }
}

/** Runs long work without blocking the thread. Gives null if `isWanted` turned false meanwhile. */
export const inSlices = <Result>(steps: Steps<Result>, isWanted?: () => boolean) =>
  new Slicer().run(steps, isWanted);
