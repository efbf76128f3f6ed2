import * as v from 'valibot';
import {KEYS, type Key} from '../practice/music/key';
import {
  A4_HZ,
  a4Schema,
  DEFAULT_SETTINGS,
  TOLERANCE_CENTS,
  toleranceSchema,
} from '../practice/sessions/settings';
import {TEMPERAMENTS} from '../practice/music/temperament';
import {parseOrRefuse, Refusal} from './refusal';
import {FORMAT_NAMES, words} from './words';

const A4_RANGE = `${A4_HZ.min} to ${A4_HZ.max}`;
const TOLERANCE_RANGE = `${TOLERANCE_CENTS.min} to ${TOLERANCE_CENTS.max}`;
const TEMPERAMENT_NAMES = TEMPERAMENTS.join(' or ');
const KEY_EXAMPLES = 'G, Bb or "F# minor"';

export const ANALYZE_USAGE = `Usage: violin-intonation analyze [OPTIONS] FILE...

Runs ${FORMAT_NAMES} files through the app's pitch engine,
and prints the Summary of each.

  --a4 HZ             the tuning, ${A4_RANGE} (default ${DEFAULT_SETTINGS.a4Hz})
  --tolerance CENTS   how far off is still in tune, ${TOLERANCE_RANGE} (default ${DEFAULT_SETTINGS.toleranceCents})
  --temperament NAME  ${TEMPERAMENT_NAMES}, which is pure fifths (default ${DEFAULT_SETTINGS.temperament})
  --key KEY           such as ${KEY_EXAMPLES} (default: inferred from the notes)
  --json              one line of JSON a file, with every note and live reading
  -h, --help          this text`;

const typedText = v.pipe(v.string(), v.normalize('NFKC'), v.trim(), v.toLowerCase());

/** A number with a decimal point or comma, and perhaps its unit. */
const typedNumber = (unit: RegExp, range: v.GenericSchema<number>) =>
  v.pipe(
    typedText,
    v.transform(text => text.replace(unit, '').trim()),
    v.regex(/^\d+([.,]\d+)?$/),
    v.transform(text => Number(text.replace(',', '.'))),
    range,
  );

/** "B♭ minor", "b-flat minor" and "Bbm" all become "bbm". */
const shortKeyName = (name: string) =>
  name
    .toLowerCase()
    .replace(/♯|sharp/, '#')
    .replace(/♭|flat/, 'b')
    .replace(/[\s_-]|maj(or)?$/g, '')
    .replace(/min(or)?$/, 'm');

const typedKey = v.pipe(
  v.string(),
  // Chord symbols write a major key with a capital M.
  v.transform(text => shortKeyName(text.trim().replace(/^(.[#b♯♭]?)M$/, '$1'))),
  v.transform(typed => KEYS.find(key => shortKeyName(words.keyName(key)) === typed)),
  v.custom<Key>(key => key !== undefined),
);

function valueOf<Value>(typed: string, schema: v.GenericSchema<string, Value>, rule: string) {
  const result = v.safeParse(schema, typed);
  if (!result.success) {
    throw new Refusal(`${rule}, not '${typed}'`);
  }
  return result.output;
}

export function parseAnalyzeOptions(args: string[]) {
  const {values, positionals: files} = parseOrRefuse({
    args,
    allowPositionals: true,
    options: {
      a4: {type: 'string', default: String(DEFAULT_SETTINGS.a4Hz)},
      tolerance: {type: 'string', default: String(DEFAULT_SETTINGS.toleranceCents)},
      temperament: {type: 'string', default: DEFAULT_SETTINGS.temperament},
      key: {type: 'string'},
      json: {type: 'boolean', default: false},
      help: {type: 'boolean', short: 'h', default: false},
    },
  });
  if (files.length === 0 && !values.help) {
    throw new Refusal('name at least one sound file; see analyze --help');
  }
  const conditions = {
    a4Hz: valueOf(
      values.a4,
      typedNumber(/^a4? ?=|hz$/g, a4Schema),
      `--a4 takes a number of hertz from ${A4_RANGE}`,
    ),
    toleranceCents: valueOf(
      values.tolerance,
      typedNumber(/^(±|\+\/?-)|(¢|c|cents?)$/g, toleranceSchema),
      `--tolerance takes whole cents from ${TOLERANCE_RANGE}`,
    ),
    temperament: valueOf(
      values.temperament,
      v.pipe(typedText, v.picklist(TEMPERAMENTS)),
      `--temperament takes ${TEMPERAMENT_NAMES}`,
    ),
    key:
      values.key === undefined
        ? null
        : valueOf(
            values.key,
            typedKey,
            `--key takes a key of up to six sharps or flats, such as ${KEY_EXAMPLES}`,
          ),
  };
  return {files, conditions, json: values.json, help: values.help};
}
