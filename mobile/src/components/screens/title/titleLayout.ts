import type { AnimalType } from '@space-visitors/domain';

/** A square's centre as fractions of the screen, and its side in units. */
export type Spot = readonly [x: number, y: number, side: number];

export interface TitleScene {
  /** A unit is the smaller of these fractions of the screen's width and height. */
  unit: readonly [ofWidth: number, ofHeight: number];
  /** Where Earth's top edge is, as a fraction of the height. Its width is a multiple of the screen's. */
  earth: { top: number; width: number };
  heroes: Record<AnimalType, Spot>;
}

// The build draws the web page's first paint from the same figures.
export const TITLE_SCENES: Record<'tall' | 'wide', TitleScene> = {
  tall: {
    unit: [1, 0.5],
    earth: { top: 0.735, width: 1.5 },
    heroes: {
      whale: [0.72, 0.37, 0.56],
      dino: [0.19, 0.37, 0.4],
      tiger: [0.45, 0.495, 0.33],
      elephant: [0.83, 0.555, 0.37],
      bear: [0.15, 0.585, 0.36],
      rabbit: [0.36, 0.7, 0.35],
      fox: [0.62, 0.675, 0.38],
      mouse: [0.87, 0.745, 0.25],
    },
  },
  wide: {
    unit: [0.5, 0.75],
    earth: { top: 0.68, width: 1.1 },
    heroes: {
      whale: [0.86, 0.31, 0.56],
      dino: [0.13, 0.24, 0.42],
      tiger: [0.27, 0.52, 0.34],
      elephant: [0.9, 0.65, 0.38],
      bear: [0.1, 0.62, 0.37],
      rabbit: [0.43, 0.585, 0.35],
      fox: [0.59, 0.57, 0.39],
      mouse: [0.745, 0.63, 0.27],
    },
  },
};

/** Above the name and under Start, as a fraction of the height. */
export const TITLE_MARGIN = 0.055;

export const START_BUTTON = {
  phone: { minWidth: 240, minHeight: 72, textSize: 30 },
  tablet: { minWidth: 340, minHeight: 92, textSize: 38 },
};
