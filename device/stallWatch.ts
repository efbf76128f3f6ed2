const CHECK_EVERY_MS = 500;

/** Two seconds: far longer than any gap between chunks. */
const CHECKS_BETWEEN_CHUNKS = 4;

/** Five seconds: a sleeping audio device can be slow to give its first chunk. */
const CHECKS_BEFORE_FIRST_CHUNK = 10;

/**
 * Notices a stream that has stopped giving chunks. It counts timer ticks, not elapsed time: a
 * blocked thread costs one tick however long it lasts, and its queued chunks arrive before the next.
 */
export function createStallWatch(onStalled: () => void) {
  let checksLeft = CHECKS_BEFORE_FIRST_CHUNK;
  let timer: ReturnType<typeof setInterval> | undefined;

  return {
    start() {
      timer = setInterval(() => {
        checksLeft -= 1;
        if (checksLeft === 0) {
          onStalled();
        }
      }, CHECK_EVERY_MS);
    },
    noteChunk() {
      checksLeft = CHECKS_BETWEEN_CHUNKS;
    },
    stop() {
      clearInterval(timer);
    },
  };
}
