/** Sums over some notes. They add up across sessions, so History and Trends never read notes. */
export interface Totals {
  count: number;
  inTuneCount: number;
  sumCents: number;
  sumAbsCents: number;
  sumSquaredCents: number;
}

/** The totals of one note name. */
export interface NoteTotals extends Totals {
  midi: number;
}

export const NO_TOTALS: Readonly<Totals> = {
  count: 0,
  inTuneCount: 0,
  sumCents: 0,
  sumAbsCents: 0,
  sumSquaredCents: 0,
};

export function addTotals(into: Totals, more: Readonly<Totals>): void {
  into.count += more.count;
  into.inTuneCount += more.inTuneCount;
  into.sumCents += more.sumCents;
  into.sumAbsCents += more.sumAbsCents;
  into.sumSquaredCents += more.sumSquaredCents;
}

export function countNote(into: Totals, cents: number, toleranceCents: number): void {
  const size = cents < 0 ? -cents : cents;
  into.count += 1;
  into.inTuneCount += size <= toleranceCents ? 1 : 0;
  into.sumCents += cents;
  into.sumAbsCents += size;
  into.sumSquaredCents += cents * cents;
}

export function sumTotals(rows: readonly Totals[]): Totals {
  const sum = {...NO_TOTALS};
  rows.forEach(row => addTotals(sum, row));
  return sum;
}

/** To one decimal, as the app shows it and as goals compare it. */
export const accuracyPercent = (inTuneCount: number, count: number): number =>
  count === 0 ? 0 : Math.round((1000 * inTuneCount) / count) / 10;

export const meanCents = ({sumCents, count}: Totals): number =>
  count === 0 ? 0 : sumCents / count;

export const meanAbsCents = ({sumAbsCents, count}: Totals): number =>
  count === 0 ? 0 : sumAbsCents / count;

/** The sample standard deviation. */
export const spreadCents = ({sumCents, sumSquaredCents, count}: Totals): number =>
  count < 2 ? 0 : Math.sqrt(Math.max(0, sumSquaredCents - sumCents ** 2 / count) / (count - 1));

/** Cents have one decimal, so two keep every sum exact, through storage too. */
export const toHundredths = (value: number): number => Math.round(value * 100) / 100 || 0;

/** Takes away what adding in floating point left over. */
export const roundSums = <Sums extends Totals>(totals: Sums): Sums => ({
  ...totals,
  sumCents: toHundredths(totals.sumCents),
  sumAbsCents: toHundredths(totals.sumAbsCents),
  sumSquaredCents: toHundredths(totals.sumSquaredCents),
});
