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

export interface LateDrawingProps {
  /** Gives a whole SVG document of the app's own art. */
  draw: () => string;
  size: number;
}

/** Among dozens of moving drawings, images are lighter. A browser then replaces those within, one to a frame. */
export const AsImages = createContext(false);
