import { isPlainSvg } from '@space-visitors/domain';
import { use, useId, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import { AsImages, type DrawingProps } from './drawingProps';
import { imageAddress, useIsImageReady } from './useIsImageReady';

const FILL: CSSProperties = { display: 'block', width: '100%', height: '100%' };

/**
 * The shapes go in a marker, which a browser paints as one item. Left loose, each group would be sorted into a layer again
 * whenever anything in the page moves. Ids get a prefix, since two drawings may not share one.
 */
function inlineMarkup(svg: string, crop: boolean, id: string): string {
  const start = svg.indexOf('>');
  const shapes = svg.slice(start + 1, -'</svg>'.length).replace(/ id="|url\(#/g, `$&${id}`);
  return (
    `${svg.slice(0, start)} preserveAspectRatio="xMidYMid ${crop ? 'slice' : 'meet'}" style="position:absolute;inset:0;width:100%;height:100%">` +
    `<marker id="${id}" markerUnits="userSpaceOnUse" overflow="visible">${shapes}</marker>` +
    `<line x2="1" stroke="none" marker-start="url(#${id})"/></svg>`
  );
}

/** Inline, which is five times quicker to make than an image. */
export function Drawing({ svg, size, crop = false, style }: DrawingProps): ReactElement {
  const id = useId();
  const isImageReady = useIsImageReady(use(AsImages) ? svg : undefined);
  const box = {
    'aria-hidden': true,
    // Were it to become so with its screen, every shape in it would be styled again.
    inert: true,
    style: [styles.box, size !== undefined && { width: size, height: size }, style],
  };
  if (!isImageReady && isPlainSvg(svg))
    return createElement('div', { ...box, dangerouslySetInnerHTML: { __html: inlineMarkup(svg, crop, id) } });
  // In an image, a downloaded picture can run and load nothing, whatever it holds.
  const image = <img alt="" src={imageAddress(svg)} style={{ ...FILL, objectFit: crop ? 'cover' : 'contain' }} />;
  return createElement('div', { ...box, children: image });
}

const styles = StyleSheet.create({
  // What a View would bring, without its hooks.
  box: {
    position: 'relative',
    boxSizing: 'border-box',
    borderStyle: 'solid',
    borderWidth: 0,
    flexShrink: 0,
    pointerEvents: 'none',
  },
});
