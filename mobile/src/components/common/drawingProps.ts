import type { StyleProp, ViewStyle } from 'react-native';

export interface DrawingProps {
  /** A whole SVG document. */
  svg: string;
  /** The side of a square. Without it, `style` sets the box. */
  size?: number;
  /** Fills the box and crops what is over, where the default fits inside it. */
  crop?: boolean;
  /** Called once it can be seen. A browser takes a moment. */
  onDrawn?: () => void;
  style?: StyleProp<ViewStyle>;
}
