export * from './dates';
export * from './hash';
export * from './lists';
