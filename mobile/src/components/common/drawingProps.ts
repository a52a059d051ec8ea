import { createContext } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface DrawingProps {
  /** A whole SVG document. */
  svg: string;
  /** The side of a square. Without it, `style` sets the box. */
  size?: number;
  /** Fills the box and crops what is over, where the default fits inside it. */
  crop?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * How a browser holds the drawings within. Inline SVG is five times quicker to make than an image, and an image is lighter
 * in each frame that scrolls or moves it. Images are made one to a frame, and `inlineFirst` shows the SVG meanwhile.
 */
export const DrawnAs = createContext<'inline' | 'inlineFirst' | 'images'>('inline');
