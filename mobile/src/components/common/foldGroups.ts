import type { XmlAST } from 'react-native-svg';
import { compose, fromDefinition, fromTransformAttribute, type Matrix } from 'transformation-matrix';

type Props = XmlAST['props'];

const DRAWN = new Set(['g', 'path', 'rect', 'circle', 'ellipse', 'line', 'polyline', 'polygon']);
/** What a group's children can carry for it. Its opacity or clip acts on them together, so they cannot. */
const HANDED_DOWN = /^(?:transform$|fill|stroke)/;

function isFoldable({ tag, props, children }: XmlAST): boolean {
  return (
    tag === 'g' &&
    Object.keys(props).every((name) => HANDED_DOWN.test(name)) &&
    children.every((child) => typeof child !== 'string' && DRAWN.has(child.tag))
  );
}

function fold(node: XmlAST | string, outerPaint: Props = {}, outerMatrix?: Matrix): XmlAST['children'] {
  if (typeof node === 'string' || !DRAWN.has(node.tag)) return [node];
  const { transform, ...own } = node.props;
  const props = { ...outerPaint, ...own };
  const matrix = transform
    ? compose(...(outerMatrix ? [outerMatrix] : []), ...fromDefinition(fromTransformAttribute(transform as string)))
    : outerMatrix;
  if (isFoldable(node)) return node.children.flatMap((child) => fold(child, props, matrix));
  // As numbers, so that react-native-svg does not parse a group's transform again for each of its shapes.
  if (matrix) Object.assign(props, { transform: [matrix.a, matrix.b, matrix.c, matrix.d, matrix.e, matrix.f] });
  return [foldGroups({ ...node, props })];
}

/** The same drawing with its groups' places and paints given to their shapes. A phone makes a native view of each group. */
export function foldGroups(drawing: XmlAST): XmlAST {
  return { ...drawing, children: drawing.children.flatMap((child) => fold(child)) };
}
