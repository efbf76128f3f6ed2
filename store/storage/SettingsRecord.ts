import * as v from 'valibot';
import {DEFAULT_SETTINGS, settingsSchema, type Settings} from '../../practice/settings';
import {numberedKey, numbersOf, type Shelf} from './shelf';

const NAME = 'settings';
const SCHEMA_VERSION = 1;

const currentSchema = v.object({schemaVersion: v.literal(SCHEMA_VERSION)});
const newerSchema = v.object({schemaVersion: v.pipe(v.number(), v.gtValue(SCHEMA_VERSION))});

/** The settings, and with them the version of the whole format. A damaged record gets a successor. */
export class SettingsRecord {
  value = DEFAULT_SETTINGS;
  damaged = false;
  fromNewerVersion = false;

  private key = NAME;
  private isStored = false;

  constructor(private readonly shelf: Shelf) {}

  reset(): void {
    this.value = DEFAULT_SETTINGS;
    this.damaged = false;
    this.fromNewerVersion = false;
    this.key = NAME;
    this.isStored = false;
  }

  async load(keys: readonly string[]): Promise<void> {
    for (const number of numbersOf(NAME, keys)) {
      const stored = await this.shelf.read(numberedKey(NAME, number));
      const result = v.safeParse(settingsSchema, stored);
      if (result.success) {
        this.value = result.output;
      }
      this.fromNewerVersion ||= v.is(newerSchema, stored);
      this.isStored = result.success && v.is(currentSchema, stored);
      this.damaged ||= !this.isStored;
      this.key = numberedKey(NAME, this.isStored ? number : number + 1);
    }
  }

  write(settings: Settings): void {
    this.value = settings;
    this.isStored = true;
    this.shelf.write(this.key, () => ({...settings, schemaVersion: SCHEMA_VERSION}));
  }

  /**
   * Called on every write, so that the first one brings the version along. A record that could not
   * be read may read again, and must not be outdated by defaults that nobody chose.
   */
  ensureStored(): void {
    if (!this.isStored && !this.damaged) {
      this.write(this.value);
    }
  }
}
