export * from './album';
export * from './dailyCatches';
export * from './journal';
export * from './progress';
export * from './preferences';
export * from './recount';
export * from './merge';
export * from './specials';
