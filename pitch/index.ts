export * from './limits';
export type * from './types';
export {toTenths} from './cents';
export {createListener} from './listener';
