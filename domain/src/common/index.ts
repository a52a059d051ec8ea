export * from './dates';
export * from './hash';
