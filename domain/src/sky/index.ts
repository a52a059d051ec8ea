export * from './distanceNow';
export * from './ecliptic';
export * from './nextVisit';
export * from './orbit';
export * from './sampleSky';
export * from './shownSky';
export * from './sky';
export * from './sunAndMoon';
