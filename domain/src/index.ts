export * from './books';
export * from './common';
export * from './explorer';
export * from './family';
export * from './play';
export * from './sky';
export * from './visitors';
export * from './pages';
