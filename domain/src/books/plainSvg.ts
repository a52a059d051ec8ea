/** All that a picture may be made of. Phones draw each of these, and none can run or load anything. */
export const SVG_ELEMENTS: readonly string[] =
  'svg g defs path rect circle ellipse line polyline polygon linearGradient radialGradient stop clipPath'.split(' ');
export const SVG_ATTRIBUTES: readonly string[] =
  `xmlns viewBox id d points x y x1 y1 x2 y2 cx cy r rx ry fx fy width height transform opacity
  fill fill-opacity fill-rule stroke stroke-width stroke-opacity stroke-linecap stroke-linejoin stroke-miterlimit
  stroke-dasharray stroke-dashoffset clip-path clip-rule offset stop-color stop-opacity gradientUnits gradientTransform`.split(
    /\s+/,
  );

// A value has no way to spell a character indirectly, or to look like another attribute.
const TAG = new RegExp(`</?(?:${SVG_ELEMENTS.join('|')})(?: (?:${SVG_ATTRIBUTES.join('|')})="[^"<>&=\\\\]*")*/?>`, 'g');

/** Whether a picture is those tags and nothing else, so that it is safe to put straight into a web page. */
export function isPlainSvg(svg: string): boolean {
  const isDocument = svg.startsWith('<svg ') && svg.endsWith('</svg>');
  return isDocument && svg.replace(TAG, '') === '' && !/url\((?!#)/i.test(svg);
}
