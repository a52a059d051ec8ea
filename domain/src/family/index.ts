export * from './entitlement';
export * from './gate';
export * from './languages';
export * from './postcard';
export * from './purchases';
export * from './settings';
export * from './explorers';
