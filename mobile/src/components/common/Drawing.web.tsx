import { use, useId, type CSSProperties, type ReactElement } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import { AsImages, type DrawingProps } from './drawingProps';
import { boxProps, inlineMarkup } from './inlineDrawing';
import { imageAddress, useIsImageReady } from './useIsImageReady';

const FILL: CSSProperties = { display: 'block', width: '100%', height: '100%' };

/** Inline, which is five times quicker to make than an image. */
export function Drawing({ svg, size, crop = false, style }: DrawingProps): ReactElement {
  const id = useId();
  const isImageReady = useIsImageReady(use(AsImages) ? svg : undefined);
  const box = boxProps({ size, style });
  const markup = isImageReady ? undefined : inlineMarkup({ svg, size, crop }, id);
  if (markup) return createElement('div', { ...box, dangerouslySetInnerHTML: { __html: markup } });
  // In an image, a downloaded picture can run and load nothing, whatever it holds.
  const image = <img alt="" src={imageAddress(svg)} style={{ ...FILL, objectFit: crop ? 'cover' : 'contain' }} />;
  return createElement('div', { ...box, children: image });
}
