import {
  cutoutPicture,
  scenePicture,
  setText,
  SMALLEST_PAGE,
  type ChapterPackage,
  type SceneLayer,
} from '@space-visitors/domain';

type Page = Pick<ChapterPackage['pages'][number], 'picture' | 'scene' | 'pinyin'> & { text: { 'zh-Hans': string } };

/** Fewer than the first release's Reader held. */
export const MAX_READER_VIEWS = 749;
// The app's own parts, which mobile/test/readerViews.test.tsx holds to these figures.
const CONTROLS = 50;
const SHEET = 12;
const ENDING = 200;

/** The app gives a plain group's place and paint to its shapes, and a gradient's stops are no views. */
const VIEW_TAG = /<(?!\/|stop|g\b(?![^>]*\s(?:opacity|clip-path)=))/g;

/** With the box round it, and the group that react-native-svg adds. */
function drawingViews(svg: string): number {
  return 2 + (svg.match(VIEW_TAG)?.length ?? 0);
}

function layerViews(picture: string, layers: readonly SceneLayer[]): number {
  const viewsOf = (layer: SceneLayer): number => {
    if (layer.kind === 'cutout') return drawingViews(cutoutPicture(picture, layer));
    if (layer.kind !== 'actor') return 2 + layerViews(picture, [...layer.layers, ...layer.instead]);
    return [layer.idle, layer.opens, layer.tap].filter(Boolean).length + layerViews(picture, layer.layers);
  };
  return layers.reduce((sum, layer) => sum + viewsOf(layer), 0);
}

/** Chinese with pinyin takes the most: one for each character and each syllable, and two for a line. */
function wordViews({ text, pinyin = '' }: Page): number {
  const { lines } = setText(
    { text: text['zh-Hans'], language: 'zh-Hans', pinyin },
    SMALLEST_PAGE.width / SMALLEST_PAGE.size,
  );
  const cells = lines.flatMap(({ words }) => words.flatMap((word) => word.cells ?? []));
  return 2 * lines.length + cells.length + cells.filter(({ syllable }) => syllable).length;
}

function openViews(page: Page): number {
  const { picture, scene } = page;
  return SHEET + wordViews(page) + (scene ? layerViews(picture, scene) : drawingViews(picture));
}

function waitingViews(page: Page): number {
  const { picture, scene } = page;
  const flat = scene ? scenePicture(picture, scene, { since: 'opens', ms: 0 }) : picture;
  return SHEET + wordViews(page) + drawingViews(flat);
}

/** For each page of a chapter, the most native views that a phone holds while it is open and the next waits beside it. */
export function readerViews(pages: readonly Page[]): number[] {
  return pages.map((page, at) => {
    const next = pages[at + 1];
    return CONTROLS + openViews(page) + (next ? waitingViews(next) : ENDING);
  });
}
