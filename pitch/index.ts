export * from './limits';
export type * from './types';
export {createListener} from './listener';
