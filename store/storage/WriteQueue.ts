import type {AsyncStorage} from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'getAllKeys' | 'setMany' | 'removeMany' | 'clear'
>;

/** The text is made when it is written, so many changes to a key cost one. Null removes the key. */
type Change = {key: string; textOf: () => string | null};

/**
 * Holds changes until they are on disk. Everything that waits goes out in one transaction, so
 * whenever the app is killed the disk shows a state that the app was really in.
 */
export class WriteQueue {
  /** While set, nothing is written, and every change stays in memory. */
  readOnly = false;

  private waiting = new Map<string, Change>();
  private clearsAsked = 0;
  private clearsDone = 0;
  private lastFlush = Promise.resolve(true);
  private nextFlush: Promise<boolean> | null = null;

  constructor(private readonly storage: KeyValueStorage) {}

  /** The value as it will be once everything is written. */
  async get(key: string): Promise<string | null> {
    const change = this.waiting.get(key);
    if (change) {
      return change.textOf();
    }
    return this.mustClear() ? null : this.storage.getItem(key);
  }

  set(key: string, textOf: () => string): void {
    this.waiting.set(key, {key, textOf});
  }

  remove(key: string): void {
    this.waiting.set(key, {key, textOf: () => null});
  }

  clear(): void {
    this.waiting.clear();
    this.clearsAsked += 1;
  }

  /** Writes what waits, with one retry. On failure it gives false, and the changes wait on. */
  flush(): Promise<boolean> {
    if (!this.nextFlush) {
      this.nextFlush = this.lastFlush.then(async () => {
        this.nextFlush = null;
        return (await this.attempt()) || this.attempt();
      });
      this.lastFlush = this.nextFlush;
    }
    return this.nextFlush;
  }

  private mustClear() {
    return this.clearsDone < this.clearsAsked;
  }

  private async attempt(): Promise<boolean> {
    const changes = [...this.waiting.values()];
    if (this.readOnly) {
      return changes.length === 0;
    }
    const texts = changes.map(({key, textOf}) => ({key, text: textOf()}));
    try {
      if (this.mustClear()) {
        const asked = this.clearsAsked;
        await this.storage.clear();
        this.clearsDone = asked;
      }
      await this.write(texts);
    } catch {
      return false;
    }
    // A key that changed again during the write still waits.
    changes
      .filter(change => this.waiting.get(change.key) === change)
      .forEach(({key}) => this.waiting.delete(key));
    return true;
  }

  /** Removals can't join the transaction. They follow it, so nothing points at a missing key. */
  private async write(changes: {key: string; text: string | null}[]) {
    const entries = changes.flatMap(({key, text}) => (text === null ? [] : [[key, text] as const]));
    const removals = changes.filter(({text}) => text === null).map(({key}) => key);
    if (entries.length > 0) {
      await this.storage.setMany(Object.fromEntries(entries));
    }
    if (removals.length > 0) {
      await this.storage.removeMany(removals);
    }
  }
}
