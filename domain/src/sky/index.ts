export * from './nextVisit';
export * from './sampleSky';
export * from './shownSky';
export * from './sky';
