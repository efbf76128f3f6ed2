const CHECK_EVERY_MS = 500;

/** Two seconds: far longer than any gap between chunks. */
const CHECKS_BETWEEN_CHUNKS = 4;

/** Five seconds, to open and again for the first chunk: a sleeping audio device can be slow to wake. */
const CHECKS_BEFORE_FIRST_CHUNK = 10;

/**
 * Notices a stream that never opens or stops giving chunks. It counts timer ticks, not elapsed time:
 * a blocked thread costs one tick however long it lasts, and its queued chunks arrive before the next.
 */
export function watchForStall(onStalled: (hasOpened: boolean) => void) {
  let hasOpened = false;
  let checksLeft = CHECKS_BEFORE_FIRST_CHUNK;
  const timer = setInterval(() => {
    checksLeft -= 1;
    if (checksLeft === 0) {
      onStalled(hasOpened);
    }
  }, CHECK_EVERY_MS);

  return {
    noteOpened() {
      hasOpened = true;
      checksLeft = CHECKS_BEFORE_FIRST_CHUNK;
    },
    noteChunk() {
      checksLeft = CHECKS_BETWEEN_CHUNKS;
    },
    stop() {
      clearInterval(timer);
    },
  };
}
