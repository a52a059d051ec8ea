import { flatSvg } from '../svg';
import { definitionOf } from './paint';
import { join, SIZE, tag, type Fragment } from './svg';

const INLINE_DEFINITION = /<(linearGradient|radialGradient|clipPath)\b.*?<\/\1>/gs;
const LONG_DECIMAL = /\d+\.\d{4,}(?:e-\d+)?|\d(?:\.\d+)?e-\d+(?=[\s",)])/g;

export function referencedIds(markup: string): string[] {
  return [...markup.matchAll(/url\(#([^)]*)\)/g)].map(([, id = '']) => id);
}

function definitionsFor(markup: string): string[] {
  return referencedIds(markup).flatMap((id) => {
    const definition = definitionOf(id);
    return definition ? [...definitionsFor(definition), definition] : [];
  });
}

/** A whole square SVG document, drawn back to front, with each gradient and clip path defined once. */
export function picture(...fragments: Fragment[]): string {
  const markup = join(fragments);
  const definitions = new Set([...definitionsFor(markup), ...(markup.match(INLINE_DEFINITION) ?? [])]);
  const body = markup.replace(INLINE_DEFINITION, '').replace(/<defs>\s*<\/defs>/g, '');
  return flatSvg(SIZE, SIZE, [definitions.size > 0 && tag('defs', {}, [...definitions]), body]).replace(
    LONG_DECIMAL,
    (decimal) => String(+Number(decimal).toFixed(3)),
  );
}
