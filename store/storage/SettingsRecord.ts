import {DEFAULT_SETTINGS, type Settings} from '../../practice/sessions/settings';
import {numberedKey, numbersOf, parseJson, UNREAD, type JsonStore} from './JsonStore';
import {changedSettings, unpackSettings, type StoredSettings} from './settingsFormat';
import {isFromNewerVersion, isStored, SCHEMA_VERSION, versioned} from './upgrades';

const NAME = 'settings';

interface Layer {
  number: number;
  /** Null until it has been read. */
  stored: StoredSettings | null;
}

/**
 * The settings, and with them the version of the whole format. A record that is damaged or unread
 * is left alone, and what the player changes is laid over it under the next key.
 */
export class SettingsRecord {
  fromNewerVersion = false;

  private layers: Layer[] = [];
  private isCurrent = false;
  private followed = DEFAULT_SETTINGS;

  constructor(private readonly store: JsonStore) {}

  get value(): Settings {
    return Object.assign({}, DEFAULT_SETTINGS, ...this.layers.map(({stored}) => stored?.fields));
  }

  get hasUnread(): boolean {
    return this.layers.some(({stored}) => !stored);
  }

  /** Damage under an intact layer has been repaired. */
  get damaged(): boolean {
    return this.layers[this.layers.length - 1]?.stored?.damaged ?? false;
  }

  reset(keys: readonly string[]): void {
    this.layers = numbersOf(NAME, keys).map(number => ({number, stored: null}));
    this.fromNewerVersion = false;
    this.isCurrent = false;
    this.followed = DEFAULT_SETTINGS;
  }

  async load(): Promise<void> {
    const {layers} = this;
    for (const layer of layers.filter(({stored}) => !stored)) {
      const text = await this.store.readText(numberedKey(NAME, layer.number));
      if (layers === this.layers && text !== UNREAD) {
        const value = parseJson(text ?? '');
        layer.stored = unpackSettings(value);
        this.fromNewerVersion ||= isFromNewerVersion(value);
        this.isCurrent = isStored(value) && value.schemaVersion === SCHEMA_VERSION;
      }
    }
  }

  /** The settings as they now stand, from which `follow` tells the next change. */
  takeLoaded(): Settings {
    return (this.followed = this.value);
  }

  follow(settings: Settings): void {
    if (settings !== this.followed) {
      const change = changedSettings(settings, this.followed);
      this.followed = settings;
      if (Object.keys(change).length > 0) {
        this.write(change);
      }
    }
  }

  /** Lets any other write bring the version along, so that an older app leaves the data alone. */
  ensureVersionStored(): void {
    if (!this.isCurrent && !this.hasUnread && !this.damaged) {
      this.write({});
    }
  }

  private write(change: Partial<Settings>) {
    const top: Layer | undefined = this.layers[this.layers.length - 1];
    // Defaults that nobody chose must not outdate a record that may yet be read.
    const kept = this.hasUnread ? top?.stored?.fields : this.value;
    const fields = {...kept, ...change};
    const stored = {fields, damaged: false};
    if (top?.stored && !top.stored.damaged) {
      top.stored = stored;
    } else {
      this.layers.push({number: top ? top.number + 1 : 0, stored});
    }
    this.isCurrent = true;
    const {number} = this.layers[this.layers.length - 1];
    this.store.write(numberedKey(NAME, number), () => versioned(fields));
  }
}
