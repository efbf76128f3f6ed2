/**
 * The weighted products of a regression's columns with each other, the observed values among them.
 * Effects are taken out one at a time by the sweep operator, so that hundreds of models can share
 * the work that they have in common.
 */
export class Gram {
  /** What the swept effects add to the log determinant of the values' covariance. */
  logDeterminant = 0;
  /** The matrix is symmetric, so only its lower triangle is kept up. */
  private readonly products: Float64Array;

  constructor(private readonly size: number) {
    this.products = new Float64Array(size * size);
  }

  at(row: number, column: number): number {
    return this.products[row < column ? column * this.size + row : row * this.size + column];
  }

  column(index: number): Float64Array {
    const column = new Float64Array(this.size);
    for (let row = 0; row < this.size; row++) {
      column[row] = this.at(row, index);
    }
    return column;
  }

  addRow(values: Float64Array, weight: number): void {
    const {products, size} = this;
    for (let row = 0; row < size; row++) {
      const weighted = weight * values[row];
      for (let column = 0, at = row * size; weighted !== 0 && column <= row; column++) {
        products[at++] += weighted * values[column];
      }
    }
  }

  /** Takes out a normal random effect, given its products with every column and with itself. */
  sweep(withColumns: Float64Array, withItself: number, priorVariance: number): void {
    this.addRow(withColumns, -1 / (withItself + 1 / priorVariance));
    this.logDeterminant += Math.log1p(withItself * priorVariance);
  }

  sweepColumn(index: number, priorVariance: number): void {
    this.sweep(this.column(index), this.at(index, index), priorVariance);
  }

  /** Frees a column that was swept for another effect. */
  clearColumn(index: number): void {
    for (let other = 0; other < this.size; other++) {
      this.products[index * this.size + other] = this.products[other * this.size + index] = 0;
    }
  }

  /** A copy of the first columns. */
  copy(size = this.size): Gram {
    const copy = new Gram(size);
    copy.logDeterminant = this.logDeterminant;
    for (let row = 0; row < size; row++) {
      copy.products.set(
        this.products.subarray(row * this.size, row * this.size + size),
        row * size,
      );
    }
    return copy;
  }
}
