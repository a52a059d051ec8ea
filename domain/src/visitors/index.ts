export * from './animals';
export * from './gentleFacts';
export * from './measures';
export * from './names';
export * from './path';
export * from './visitor';
export * from './records';
