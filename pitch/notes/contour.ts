import {HOP_MS} from '../limits';
import {createHistory} from '../tracks/history';

/** The hops of the path since its last rest or leap, less the notes that were taken from them. */
export const createContour = () => ({
  ...createHistory(),
  /** The number of the oldest of them. Hop n's window ends at n × HOP_MS. */
  firstHop: 1,
  /** It begins at a stroke or a step, and not after a rest or a leap. */
  isCutBefore: false,
  /** The length of the rest before it: 0 after a leap or a cut. */
  restHops: Infinity,
  /** If it begins at a cut in a slide: 1 on the way up, −1 on the way down. Otherwise 0. */
  slideBefore: 0,
});
export type Contour = ReturnType<typeof createContour>;

/** The time of the middle of a hop's window. */
export const msAt = (contour: Contour, index: number) => (contour.firstHop + index - 2) * HOP_MS;
