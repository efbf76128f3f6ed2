import * as v from 'valibot';
import {settingsSchema, type Settings} from '../../practice/sessions/settings';
import {isFromNewerVersion, upgrade} from './upgrades';

export interface StoredSettings {
  /** Only those that the record holds, so a setting that was added since takes its default. */
  fields: Partial<Settings>;
  damaged: boolean;
}

/** Each setting is checked alone, so that a bad one does not cost the rest. */
export function unpackSettings(value: unknown): StoredSettings {
  const stored = isFromNewerVersion(value) ? value : upgrade('settings', value);
  if (!stored || !('schemaVersion' in stored)) {
    return {fields: {}, damaged: true};
  }
  const present = Object.entries(settingsSchema.entries).filter(([name]) => name in stored);
  const valid = present.filter(([name, schema]) => v.is(schema, stored[name]));
  return {
    fields: Object.fromEntries(valid.map(([name]) => [name, stored[name]])),
    damaged: valid.length < present.length,
  };
}

/** The settings that are not as in `before`. */
export const changedSettings = (settings: Partial<Settings>, before: Settings): Partial<Settings> =>
  Object.fromEntries(
    Object.entries(settings).filter(([name, value]) => value !== before[name as keyof Settings]),
  );
