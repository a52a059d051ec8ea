import { isPlainSvg } from '@space-visitors/domain';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { DrawingProps } from './drawingProps';

/**
 * The shapes go in a marker, which a browser paints as one item. Left loose, each group would be sorted into a layer again
 * whenever anything in the page moves. Ids get a prefix, since two drawings may not share one.
 * Anything but plain shapes gets no markup.
 */
export function inlineMarkup({ svg, size, crop }: Omit<DrawingProps, 'style'>, id: string): string | undefined {
  if (!isPlainSvg(svg)) return undefined;
  const start = svg.indexOf('>');
  const shapes = svg.slice(start + 1, -'</svg>'.length).replace(/ id="|url\(#/g, `$&${id}`);
  // A box of no stated size must not take one from its picture.
  const place = size === undefined ? 'position:absolute;inset:0' : 'display:block';
  return (
    `${svg.slice(0, start)} preserveAspectRatio="xMidYMid ${crop ? 'slice' : 'meet'}" style="${place};width:100%;height:100%">` +
    `<marker id="${id}" markerUnits="userSpaceOnUse" overflow="visible">${shapes}</marker>` +
    `<line x2="1" stroke="none" marker-start="url(#${id})"/></svg>`
  );
}

interface BoxProps {
  'aria-hidden': true;
  inert: true;
  style: StyleProp<ViewStyle>;
}

/** The props of the element that holds a drawing in a browser. */
export function boxProps({ size, style }: Pick<DrawingProps, 'size' | 'style'>): BoxProps {
  return {
    'aria-hidden': true,
    // Were it to become so with its screen, every shape in it would be styled again.
    inert: true,
    style: [styles.box, size !== undefined && { width: size, height: size }, style],
  };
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
