import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {Steps} from '../../practice/steps';
import {Slicer} from '../inSlices';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'getAllKeys' | 'setMany' | 'removeMany' | 'clear'
>;

/**
 * `textOf` gives the value as it was when it was set. It is called only when that is written, so many
 * changes to a key cost one. Null removes the key.
 */
type Change = {key: string; textOf: (() => string) | null};

function* entriesOf(changes: readonly Change[]): Steps<[key: string, text: string][]> {
  const entries: [string, string][] = [];
  for (const {key, textOf} of changes) {
    if (textOf) {
      yield;
      entries.push([key, textOf()]);
    }
  }
  return entries;
}

const retried = <Result>(call: () => Promise<Result>) => call().catch(call);

/**
 * Holds changes until they are on disk. Everything that waits goes out in one transaction, so
 * whenever the app is killed the disk shows a state that the app was really in.
 */
export class WriteQueue {
  /** While set, nothing is written, and every change stays in memory. */
  readOnly = true;

  private waiting = new Map<string, Change>();
  private lastTurn: Promise<unknown> = Promise.resolve();
  private nextFlush: Promise<boolean> | null = null;

  /** `makeRoom` is called when a write has failed twice, and gives whether it freed anything. */
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly makeRoom: () => Promise<boolean>,
  ) {}

  get isEmpty(): boolean {
    return this.waiting.size === 0;
  }

  keys(): Promise<string[]> {
    return retried(() => this.storage.getAllKeys());
  }

  /** The value as it will be once everything is written. */
  async get(key: string): Promise<string | null> {
    const change = this.waiting.get(key);
    return change ? (change.textOf?.() ?? null) : retried(() => this.storage.getItem(key));
  }

  set(key: string, textOf: () => string): void {
    this.waiting.set(key, {key, textOf});
  }

  remove(key: string): void {
    this.waiting.set(key, {key, textOf: null});
  }

  isRemoving(key: string): boolean {
    return this.waiting.get(key)?.textOf === null;
  }

  /** Writes what waits, with one retry. On failure it gives false, and the changes wait on. */
  flush(): Promise<boolean> {
    return (this.nextFlush ??= this.inTurn(async () => {
      this.nextFlush = null;
      if (this.readOnly) {
        return this.isEmpty;
      }
      return (
        (await this.write()) || (await this.write()) || ((await this.makeRoom()) && this.write())
      );
    }));
  }

  /** Removes every key, and drops what waits. `onCleared` runs before any other write can. */
  clear(onCleared: () => void): Promise<boolean> {
    return this.inTurn(async () => {
      try {
        await retried(() => this.storage.clear());
      } catch {
        return false;
      }
      this.waiting.clear();
      onCleared();
      return true;
    });
  }

  /** For `makeRoom`: writes the changes to these keys ahead of the rest. */
  writeAhead(keys: readonly string[]): Promise<boolean> {
    return this.write(keys.flatMap(key => this.waiting.get(key) ?? []));
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(work);
    this.lastTurn = turn.catch(() => {});
    return turn;
  }

  /** Removals can't join the transaction. They follow it, so nothing points at a missing key. */
  private async write(changes = [...this.waiting.values()]): Promise<boolean> {
    const entries = await new Slicer().run(entriesOf(changes));
    const removals = changes.filter(({textOf}) => !textOf).map(({key}) => key);
    try {
      if (entries.length > 0) {
        await this.storage.setMany(Object.fromEntries(entries));
      }
      if (removals.length > 0) {
        await this.storage.removeMany(removals);
      }
    } catch {
      return false;
    }
    // A key that changed again during the write still waits. The map is made anew, since V8 keeps
    // what was deleted from a long-lived one until its next full collection.
    const written = new Set(changes);
    this.waiting = new Map([...this.waiting].filter(([, change]) => !written.has(change)));
    return true;
  }
}
