/** For the books: fragments to place in a picture. Their options are described in fragments.ts. */
export { hero, heroHead, type HeroHeadOptions, type HeroOptions } from './fragments';
/** For the app: whole square SVG documents. */
export { heroFace, heroLayers, heroPortrait, heroSilhouette, silhouetteOf, type HeroLayers } from './documents';
export { HERO_COLOURS } from './characters';
export * from './visitors/documents';
export { visitorColour, type Someone } from './visitors/look';
export { MOODS, POSES, type Look, type Mood, type Pose, type View } from './rig/types';
