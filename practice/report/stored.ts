import type {Report} from '.';

/** Reading more notes than this would hold the Summary up, so the digest keeps their report. */
export const MOST_NOTES_READ_ON_OPENING = 3000;

/** The report's long lists, whose items are alike, and are stored without their keys. */
const TABLES = ['histogram', 'bars', 'tries'];

type Table = [keys: string[], ...rows: unknown[][]];

const toTable = (items: object[]): Table => [
  Object.keys(items[0] ?? {}),
  ...items.map(Object.values),
];

const fromTable = ([keys, ...rows]: Table) =>
  rows.map(row => Object.fromEntries(keys.map((key, column) => [key, row[column]])));

/** Text within the digest, so that loading a long history spends no time on it. */
export const packReport = (report: Report): string =>
  JSON.stringify(report, (key, value) => (value && TABLES.includes(key) ? toTable(value) : value));

/** Null if the text is damaged. The report is then made from the notes. */
export function unpackReport(text: string): Report | null {
  try {
    const report = JSON.parse(text, (key, value) =>
      value && TABLES.includes(key) ? fromTable(value) : value,
    );
    return report.outline.bars && report.tuning.strings && report.findings ? report : null;
  } catch {
    return null;
  }
}
