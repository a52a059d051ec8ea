export * from './missions';
