let lock: Promise<WakeLockSentinel | undefined> | undefined;

export function setKeepAwake(on: boolean): void {
  lock?.then(held => held?.release());
  // A browser may refuse, as on a low battery. The screen then dims as usual.
  lock = on ? navigator.wakeLock?.request('screen').catch(() => undefined) : undefined;
}
