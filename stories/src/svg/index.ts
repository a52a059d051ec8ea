/** What every drawing is written with: the heroes, the books' kit and the app's own art. */
export * from './colours';
export * from './geometry';
export * from './markup';
export * from './pen';
