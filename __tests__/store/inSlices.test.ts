import {holdBackgroundWork, inSlices, setOnScreen, Slicer, whenIdle} from '../../store/inSlices';

let stepCount: number;

/** Each step takes 5 ms. */
function* work(steps: number) {
  for (let step = 0; step < steps; step++) {
    jest.setSystemTime(Date.now() + 5);
    stepCount++;
    yield;
  }
  return 'done';
}

const endOfTask = () => new Promise(resolve => setImmediate(resolve));

/** How many steps were taken in each task, until nothing is left to do. */
async function stepsByTask() {
  const counts = [];
  for (; ; jest.advanceTimersToNextTimer()) {
    await endOfTask();
    counts.push(stepCount);
    stepCount = 0;
    if (jest.getTimerCount() === 0) {
      return counts;
    }
  }
}

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['setImmediate']});
  setOnScreen(true);
  stepCount = 0;
});

test('long work is spread over tasks that each fit a frame', async () => {
  const result = inSlices(work(10));
  expect(await stepsByTask()).toEqual([3, 3, 3, 1]);
  expect(await result).toBe('done');
});

test('work that is no longer wanted ends at its next break', async () => {
  const result = inSlices(work(10), () => stepCount < 3);
  await jest.runAllTimersAsync();
  expect([await result, stepCount]).toEqual([null, 3]);
});

test('a clock that is set back makes no slice longer', async () => {
  function* setBack() {
    jest.setSystemTime(0);
    yield* work(10);
  }
  inSlices(setBack());
  expect(Math.max(...(await stepsByTask()))).toBe(3);
});

test('off the screen it needs no timer, since Android stops them there', async () => {
  const result = inSlices(work(10));
  await endOfTask();
  setOnScreen(false);
  expect(await result).toBe('done');
});

test('background work waits for the last hold to end, and other work does not', async () => {
  const releases = [holdBackgroundWork(), holdBackgroundWork()];
  new Slicer(whenIdle).run(work(10));
  inSlices(work(100));
  for (const release of releases) {
    await jest.advanceTimersByTimeAsync(1000);
    expect(stepCount).toBe(103);
    release();
  }
  await jest.runAllTimersAsync();
  expect(stepCount).toBe(110);
});
