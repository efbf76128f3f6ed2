import * as v from 'valibot';
import {
  A4_HZ,
  a4Schema,
  DEFAULT_SETTINGS,
  TOLERANCE_CENTS,
  toleranceSchema,
} from '../practice/settings';
import {parseOrRefuse, Refusal} from './refusal';

const A4_RANGE = `${A4_HZ.min} to ${A4_HZ.max}`;
const TOLERANCE_RANGE = `${TOLERANCE_CENTS.min} to ${TOLERANCE_CENTS.max}`;

export const ANALYZE_USAGE = `Usage: violin-intonation analyze [--a4 HZ] [--tolerance CENTS] [--json] FILE...

Runs WAV files through the app's pitch engine, and prints the Summary of each.

  --a4 HZ            the tuning, ${A4_RANGE} (default ${DEFAULT_SETTINGS.a4Hz})
  --tolerance CENTS  how far off is still in tune, ${TOLERANCE_RANGE} (default ${DEFAULT_SETTINGS.toleranceCents})
  --json             one line of JSON a file, with every note and live reading
  -h, --help         this text`;

function numberFrom(typed: string, schema: v.GenericSchema<number>, rule: string): number {
  if (!v.is(schema, Number(typed))) {
    throw new Refusal(`${rule}, not '${typed}'`);
  }
  return Number(typed);
}

export function parseAnalyzeOptions(args: string[]) {
  const {values, positionals: files} = parseOrRefuse({
    args,
    allowPositionals: true,
    options: {
      a4: {type: 'string', default: String(DEFAULT_SETTINGS.a4Hz)},
      tolerance: {type: 'string', default: String(DEFAULT_SETTINGS.toleranceCents)},
      json: {type: 'boolean', default: false},
      help: {type: 'boolean', short: 'h', default: false},
    },
  });
  if (files.length === 0 && !values.help) {
    throw new Refusal('name at least one WAV file; see analyze --help');
  }
  const settings = {
    a4Hz: numberFrom(values.a4, a4Schema, `--a4 takes a number of hertz from ${A4_RANGE}`),
    toleranceCents: numberFrom(
      values.tolerance,
      toleranceSchema,
      `--tolerance takes whole cents from ${TOLERANCE_RANGE}`,
    ),
  };
  return {files, settings, json: values.json, help: values.help};
}
