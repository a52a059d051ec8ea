import { isPlainSvg } from '@space-visitors/domain';
import { use, useId, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import { DrawnAs, type DrawingProps } from './drawingProps';
import { imageAddress, useIsImageReady } from './useIsImageReady';

const FILL: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%' };

/** Two drawings in one page may not share an id. */
function inlineMarkup(svg: string, crop: boolean, idPrefix: string): string {
  const fit = `preserveAspectRatio="xMidYMid ${crop ? 'slice' : 'meet'}" style="position:absolute;inset:0;width:100%;height:100%"`;
  return svg.replace('<svg', `<svg ${fit}`).replace(/ id="|url\(#/g, `$&${idPrefix}`);
}

export function Drawing({ svg, size, crop = false, style }: DrawingProps): ReactElement {
  const id = useId();
  const manner = use(DrawnAs);
  const isImageReady = useIsImageReady(manner === 'inline' ? undefined : svg);
  const box = { 'aria-hidden': true, style: [styles.box, size !== undefined && { width: size, height: size }, style] };
  if (!isImageReady && manner === 'images') return createElement('div', box);
  // In an image, a downloaded picture can run and load nothing, whatever it holds.
  if (isImageReady || !isPlainSvg(svg)) {
    const image = <img alt="" src={imageAddress(svg)} style={{ ...FILL, objectFit: crop ? 'cover' : 'contain' }} />;
    return createElement('div', { ...box, children: image });
  }
  return createElement('div', { ...box, dangerouslySetInnerHTML: { __html: inlineMarkup(svg, crop, id) } });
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
