export * from './levels';
export * from './record';
export * from './run';
