import * as v from 'valibot';
import {TEMPERAMENTS} from '../music/temperament';
import {timestampSchema} from '../calendar/timestamp';

export const TOLERANCE_CENTS = {min: 5, max: 25} as const;
export const A4_HZ = {min: 430, max: 446} as const;

export const LANGUAGES = [
  'en',
  'zh-Hans',
  'zh-Hant',
  'ja',
  'ko',
  'es',
  'fr',
  'de',
  'pt-BR',
  'it',
  'ru',
] as const;
export const SPELLINGS = ['sharps', 'flats'] as const;
export const THEMES = ['dark', 'light'] as const;
export const NOTE_NAMINGS = ['letters', 'german', 'solfege', 'russian'] as const;

export const toleranceSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(TOLERANCE_CENTS.min),
  v.maxValue(TOLERANCE_CENTS.max),
);
export const a4Schema = v.pipe(v.number(), v.minValue(A4_HZ.min), v.maxValue(A4_HZ.max));

export const settingsSchema = v.object({
  toleranceCents: toleranceSchema,
  a4Hz: a4Schema,
  temperament: v.picklist(TEMPERAMENTS),
  spelling: v.picklist(SPELLINGS),
  keepAwake: v.boolean(),
  language: v.picklist(['system', ...LANGUAGES]),
  theme: v.picklist(THEMES),
  noteNaming: v.picklist(['language', ...NOTE_NAMINGS]),
  /** When this device last saved a backup. */
  lastBackupAt: v.nullable(timestampSchema),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Language = (typeof LANGUAGES)[number];
export type Spelling = (typeof SPELLINGS)[number];
export type NoteNaming = (typeof NOTE_NAMINGS)[number];

export const DEFAULT_SETTINGS: Settings = {
  toleranceCents: 10,
  a4Hz: 440,
  temperament: 'equal',
  spelling: 'sharps',
  keepAwake: true,
  language: 'system',
  theme: 'dark',
  noteNaming: 'language',
  lastBackupAt: null,
};
