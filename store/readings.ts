import type {Reading} from '../pitch';

const listeners = new Set<(reading: Reading) => void>();

/** The newest reading of each chunk of sound, and a silent one when listening ends. */
export function subscribeToReadings(listener: (reading: Reading) => void): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function publishReading(reading: Reading): void {
  listeners.forEach(listener => listener(reading));
}
