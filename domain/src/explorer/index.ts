export * from './journal';
export * from './progress';
