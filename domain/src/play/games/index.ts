export * from './attempt';
export * from './catalogue';
export * from './missions';
export * from './round';
