export * from './catching';
export * from './chapters';
export * from './reading';
export * from './shelf';
