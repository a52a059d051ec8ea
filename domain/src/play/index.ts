export * from './games';
export * from './shield';
