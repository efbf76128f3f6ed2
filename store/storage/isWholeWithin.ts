const {isInteger} = Number;

export const isWholeWithin = (value: number, least: number, most: number): boolean =>
  isInteger(value) && value >= least && value <= most;
