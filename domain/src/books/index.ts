export * from './catching';
export * from './chapters';
export * from './lines';
export * from './motions';
export * from './reading';
export * from './scene';
export * from './scenePictures';
export * from './shelf';
