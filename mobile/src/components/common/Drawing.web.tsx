import { isPlainSvg } from '@space-visitors/domain';
import { use, useId, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import { AmongMovers, type DrawingProps } from './drawingProps';
import { imageAddress, useIsImageReady } from './useIsImageReady';

const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

/** Two drawings in one page may not share an id. */
function inlineMarkup(svg: string, crop: boolean, idPrefix: string): string {
  const fit = `preserveAspectRatio="xMidYMid ${crop ? 'slice' : 'meet'}" style="position:absolute;width:100%;height:100%"`;
  return svg.replace('<svg', `<svg ${fit}`).replace(/ id="|url\(#/g, `$&${idPrefix}`);
}

/**
 * Inline SVG is five times quicker to make than an image, and an image is lighter in each frame of a movement.
 * A picture that is not plain is always an image, in which it can run and load nothing.
 */
export function Drawing({ svg, size, crop = false, style }: DrawingProps): ReactElement {
  const id = useId();
  const isImage = useIsImageReady(use(AmongMovers) ? svg : undefined) || !isPlainSvg(svg);
  return createElement('div', {
    'aria-hidden': true,
    style: [styles.box, size !== undefined && { width: size, height: size }, style],
    ...(isImage
      ? { children: <img alt="" src={imageAddress(svg)} style={{ ...FILL, objectFit: crop ? 'cover' : 'contain' }} /> }
      : { dangerouslySetInnerHTML: { __html: inlineMarkup(svg, crop, id) } }),
  });
}

const styles = StyleSheet.create({
  // What a View would bring, without its hooks.
  box: {
    position: 'relative',
    boxSizing: 'border-box',
    borderStyle: 'solid',
    borderWidth: 0,
    flexShrink: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
