export {isReference, subjectsOf} from './finding';
export type {Finding} from './finding';
export {habitsOf, noteHabitsOf} from './habits';
export {findingsOf} from './sessionFindings';
