import { scenePicture } from '@space-visitors/domain';
import tigerFour from '@space-visitors/stories/packed/chapters/tiger-4.json';
import { render } from '@testing-library/react-native';
import { SvgXml } from 'react-native-svg';
import { compose, fromObject, identity, smoothMatrix } from 'transformation-matrix';
import { Drawing } from '@/components/common/Drawing';

const framed = (shapes) => `<svg viewBox="0 0 600 600">${shapes}</svg>`;

/** Each shape as the native side draws it: where, with which paints, and under which clips and fades. */
function shapesOf({ type, props, children }, outer = { matrix: identity(), paint: {}, effects: [] }) {
  const { matrix: [a, b, c, d, e, f] = [1, 0, 0, 1, 0, 0], propList = [], clipPath, opacity } = props;
  const matrix = compose(outer.matrix, fromObject({ a, b, c, d, e, f }));
  const place = Object.values(smoothMatrix(matrix, 1e3)).map((figure) => figure + 0);
  const paint = { ...outer.paint, ...Object.fromEntries(propList.map((name) => [name, props[name]])) };
  const effects = clipPath || opacity !== undefined ? [...outer.effects, { clipPath, opacity, place }] : outer.effects;
  if (children) return children.flatMap((child) => shapesOf(child, { matrix, paint, effects }));
  return type === 'RNSVGGroup' ? [] : [{ type, at: [props.d, props.x, props.cx], place, paint, effects }];
}

test.each([
  ...tigerFour.pages.map(({ picture, scene }, at) => [
    `page ${at + 1} of a chapter`,
    scenePicture(picture, scene, { since: 'opens', ms: 0 }),
  ]),
  [
    'a faded group that holds a clip',
    framed(
      `<g transform="translate(9 4) rotate(30 5 5)" stroke="red" stroke-dasharray="2 4"><g opacity="0.5" transform="scale(-2 2)">
        <clipPath id="c"><circle r="9"/></clipPath>
        <g clip-path="url(#c)"><g fill="blue"><rect x="3" width="5" height="5" stroke="none" transform="skewX(9)"/></g></g>
      </g><polygon points="0,0 5,5 0,5"/></g>`,
    ),
  ],
])('%s is drawn the same with fewer groups', (_, svg) => {
  const [plain, folded] = [<SvgXml key="plain" xml={svg} />, <Drawing key="folded" svg={svg} />].map((element) =>
    render(element).toJSON(),
  );
  const groupCount = (tree) => JSON.stringify(tree).match(/RNSVGGroup/g).length;
  expect(shapesOf(folded)).toEqual(shapesOf(plain));
  expect(groupCount(folded)).toBe(1 + (svg.match(/<g[^>]* (opacity|clip-path)=/g)?.length ?? 0));
});

test('a damaged picture is left blank', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  expect(render(<Drawing svg={framed('<g><path d="M0 0"/>')} />).toJSON().children).toBeNull();
  expect(logged).toHaveBeenCalledTimes(1);
});
