// Chromium draws the sheets, because resvg aborts on a clipped or see-through shape that lies far outside the picture.
import { chromium } from '@playwright/test';
import { actionEndsAt, actorsOf, scenePicture, type SceneMoment } from '@space-visitors/domain';
import type { ChapterPictures, ChapterWords } from '../books/book';
import { COLOURS, INK, join, SAFE_MARGIN, SIZE, tag, unmarked, type Fragment } from '../kit';
import { cutScene } from './cutScene';

const STYLE = `
  body { width: max-content; margin: 0; padding: 6px; background: ${COLOURS.paper}; color: ${INK}; font: 17px/22px sans-serif }
  section { display: flex; flex-wrap: wrap }
  figure { width: 400px; margin: 6px; position: relative; white-space: pre-line }
  img { display: block }
  .chapter { width: 1236px }
  .overview img { margin: 4px }
  .film { align-items: center; font-size: 13px; line-height: 17px; white-space: pre-line }
  .film div { width: 150px; margin: 4px }
  .small { float: right; margin-top: 4px }
  .safe { position: absolute; top: 0; width: 100%; aspect-ratio: 1; outline: 1px dashed #FFF6; scale: ${1 - (2 * SAFE_MARGIN) / SIZE} }
`;

export interface DrawnChapter {
  pictures: ChapterPictures;
  words?: ChapterWords;
}

// Each picture is an image of its own, so that it cannot borrow a gradient from its neighbour.
function image(svg: string, width: number): string {
  return tag('img', { width, height: width, src: `data:image/svg+xml,${encodeURIComponent(unmarked(svg))}` });
}

function figure(svg: string, extra: Fragment, caption: string): string {
  const escaped = caption.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return tag('figure', {}, [image(svg, 400), extra, escaped]);
}

/** HTML for one chapter: the cover (also at its Library size) and each page above its words. */
export function chapterSheet({ pictures, words }: DrawnChapter): string {
  return tag('section', { class: 'chapter' }, [
    figure(pictures.cover, tag('div', { class: 'small' }, image(pictures.cover, 90)), words?.title ?? ''),
    pictures.pages.map((svg, page) =>
      figure(svg, tag('div', { class: 'safe' }, ''), `${page + 1}. ${words?.pages[page] ?? ''}`),
    ),
  ]);
}

/** HTML for a whole book, one chapter to a row, for judging its variety. */
export function overviewSheet(chapters: DrawnChapter[]): string {
  const rows = chapters.map(({ pictures }) => [pictures.cover, ...pictures.pages].map((svg) => image(svg, 200)));
  return join(rows.map((row) => tag('section', { class: 'overview' }, row)));
}

const FRAMES: [since: SceneMoment['since'], share: number][] = [
  ['opens', 0],
  ['opens', 0.3],
  ['opens', 0.6],
  ['opens', 1],
  ['tap', 0.4],
];

function filmStrip(drawing: string, page: number): string {
  const { picture, scene = [] } = cutScene(drawing);
  const actors = actorsOf(scene);
  const frames = FRAMES.map(([since, share]) => {
    const ms = share * Math.max(0, ...actors.flatMap((actor) => actor[since] ?? []).map(actionEndsAt));
    return image(actors.length > 0 ? scenePicture(picture, scene, { since, ms }) : picture, 200);
  });
  const cast = actors.map(({ name, idle, opens, tap }) =>
    [`${name}:`, idle, opens && `opens ${opens.motion}`, tap && `tap ${tap.motion}`].filter(Boolean).join(' '),
  );
  return tag('section', { class: 'overview film' }, [frames, tag('div', {}, [`Page ${page + 1}`, ...cast].join('\n'))]);
}

/** HTML for one chapter in motion, a page to a row: four moments of its opening, then every answer to a tap. */
export function motionSheet({ pictures }: DrawnChapter): string {
  return join(pictures.pages.map(filmStrip));
}

/** Saves each sheet as a PNG at its path. */
export async function saveSheets(htmlByPath: Map<string, string>): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium' });
  try {
    const page = await browser.newPage();
    for (const [path, html] of htmlByPath) {
      await page.setContent(`<!doctype html><style>${STYLE}</style>${html}`);
      await page.locator('body').screenshot({ path });
    }
  } finally {
    await browser.close();
  }
}
