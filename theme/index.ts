export * from './colours';
export * from './metrics';
