/** For the books: fragments to place in a picture. Their options are described in options.ts. */
export { hero, heroHead, heroPoints } from './fragments';
export type { HeroHeadOptions, HeroOptions, HeroPoints } from './options';
/** For the app: whole square SVG documents. */
export { heroFace, heroLayers, heroPortrait, heroSilhouette, silhouetteOf, type HeroLayers } from './documents';
export { HERO_COLOURS } from './characters';
export * from './visitors/documents';
export { visitorColour, type Someone } from './visitors/look';
export { FRONT_POSES, MOODS, POSES, VIEWS, type Mood } from './rig/types';
