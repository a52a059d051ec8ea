import { Resvg } from '@resvg/resvg-js';
import { isPlainSvg, SVG_ATTRIBUTES, SVG_ELEMENTS } from '@space-visitors/domain';
import { referencedIds, SIZE } from '../kit';
import { countFault } from './checkText';

const MAX_BYTES = { page: 45_000, cover: 12_000 };
// Android keeps a bitmap the size of the picture for each.
const MAX_FADED_GROUPS = 4;

const BANS: readonly (readonly [pattern: RegExp, fault: string])[] = [
  [/[^<]{0,40}(?:NaN|undefined|Infinity|\[object)/, 'has a value that was never worked out'],
  [/>\s*[^<\s][^<]{0,30}/, 'has loose text between its elements'],
  [/url\((?!#)[^)]*/, 'refers to something outside itself'],
  [/\s(?:r|rx|ry|width|height)="-[^"]*"/, 'has a negative size'],
  [/stop-color="(?:#\w{8}"|#\w{4}"|rgba|transparent)/, 'needs stop-opacity, as phones ignore the alpha of a stop'],
  [/<clipPath[^>]*><g\b/, 'clips to a group, which phones get wrong'],
];

function captured(svg: string, pattern: RegExp): string[] {
  return [...svg.matchAll(pattern)].map(([, found = '']) => found);
}

const ARGUMENT_COUNTS: Record<string, number> = { m: 2, l: 2, h: 1, v: 1, c: 6, s: 4, q: 4, t: 2, a: 7, z: 0 };
const PATH_NUMBER = /[-+]?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?/g;

/** A browser draws a path up to its first mistake, but Android's parser throws. */
function pathFaults(d: string): string[] {
  if (!/^\s*(?:m|$)/i.test(d)) return [`has a path that does not start with M: ${d.slice(0, 40)}`];
  return (d.match(/[a-df-z][^a-df-z]*/gi) ?? []).flatMap((command) => {
    const needed = ARGUMENT_COUNTS[command.charAt(0).toLowerCase()] ?? NaN;
    const given = command.match(PATH_NUMBER)?.length ?? 0;
    const isWhole = given === 0 ? needed === 0 : given % needed === 0;
    return isWhole ? [] : `has a path command with the wrong count of numbers: ${command}`;
  });
}

function parseFaults(svg: string): string[] {
  try {
    new Resvg(svg, { font: { loadSystemFonts: false } });
    return [];
  } catch (error) {
    return [`is not well-formed (${String(error)})`];
  }
}

/** What is wrong with one SVG document. */
export function pictureFaults(svg: string, kind: keyof typeof MAX_BYTES): string[] {
  if (!new RegExp(`^<svg[^>]* viewBox="0 0 ${SIZE} ${SIZE}".*</svg>$`, 's').test(svg)) {
    return [`is not a ${SIZE} by ${SIZE} SVG document`];
  }
  const ids = captured(svg, /\sid="([^"]*)"/g);
  const faults = [
    ...countFault(Buffer.byteLength(svg), MAX_BYTES[kind], 'bytes'),
    ...countFault(captured(svg, /<g\b[^>]*\s(opacity)=/g).length, MAX_FADED_GROUPS, 'groups with opacity'),
    ...captured(svg, /<([^\s/>]+)/g).flatMap((name) =>
      SVG_ELEMENTS.includes(name) ? [] : `uses the element <${name}>`,
    ),
    ...captured(svg, /\s([\w:-]+)=/g).flatMap((name) =>
      SVG_ATTRIBUTES.includes(name) ? [] : `uses the attribute ${name}`,
    ),
    ...referencedIds(svg).flatMap((id) => (ids.includes(id) ? [] : `refers to #${id}, which it does not define`)),
    ...ids.flatMap((id, at) => (ids.indexOf(id) === at ? [] : `defines #${id} twice`)),
    ...BANS.flatMap(([pattern, fault]) => pattern.exec(svg)?.map((found) => `${fault}: ${found}`) ?? []),
    ...captured(svg, /\sd="([^"]*)"/g).flatMap(pathFaults),
    ...parseFaults(svg),
  ];
  if (faults.length === 0 && !isPlainSvg(svg)) return ['has spacing or a character that a web page is not given'];
  return [...new Set(faults)];
}
