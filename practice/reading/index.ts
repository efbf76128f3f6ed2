export {concludeSession} from './conclude';
export {DIGEST_VERSION, digestSchema, packDigest} from './digest';
export type {Digest, LandingCounts, LeapTotals, Subject} from './digest';
export {createFollower} from './follower';
export type {Follower, Meaning} from './follower';
export {readSession} from './readSession';
export {fingeredRows, mergeRows, totalsByFinger} from './rows';
export type {TuningOffer} from './tuningOffer';
export type * from './types';
