import { Platform, type ViewStyle } from 'react-native';

/** For a view that moves on every frame: a browser then slides its picture, where it would paint it again. */
export const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } as ViewStyle });
