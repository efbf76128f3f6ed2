export {isOrdinaryTuning, isReference, subjectsOf} from './finding';
export type {Finding} from './finding';
export {habitsOf} from './habits';
export {findingsOf} from './sessionFindings';
