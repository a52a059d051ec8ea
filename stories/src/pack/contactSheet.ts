import { createRequire } from 'node:module';
import { Resvg } from '@resvg/resvg-js';
import type { ChapterPictures, ChapterWords } from '../books/book';
import { COLOURS, flat, INK, place, SAFE_MARGIN, SIZE, stroke, tag } from '../kit';

const FONT = createRequire(import.meta.url).resolve('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf');
const GAP = 12;
const LINE_HEIGHT = 22;
const LINE_LENGTH = 44;

export interface DrawnChapter {
  pictures: ChapterPictures;
  words?: ChapterWords;
}

function render(svg: string, width: number): Buffer {
  const font = { loadSystemFonts: false, fontFiles: [FONT], defaultFontFamily: 'Nunito' };
  return new Resvg(svg, { fitTo: { mode: 'width', value: width }, font }).render().asPng();
}

// Each picture is rendered by itself, so that it cannot borrow a gradient from its neighbour.
function thumbnail(svg: string, size: number): string {
  return tag('image', {
    width: size,
    height: size,
    href: `data:image/png;base64,${render(svg, size).toString('base64')}`,
  });
}

function caption(text: string, top: number): string[] {
  const lines = text.match(new RegExp(`\\S.{0,${LINE_LENGTH}}(?= |$)|\\S+`, 'g')) ?? [];
  return lines.map((words, row) =>
    tag(
      'text',
      { y: top + (row + 1) * LINE_HEIGHT, 'font-size': 17, fill: INK },
      words.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
    ),
  );
}

function safeAreaMarks(size: number): string {
  const [near, far] = [SAFE_MARGIN, SIZE - SAFE_MARGIN];
  const corners = `M${near} ${near + 24}v-24h24M${far - 24} ${near}h24v24M${far} ${far - 24}v24h-24M${near + 24} ${far}h-24v-24`;
  return place([stroke(corners, INK, 4), stroke(corners, COLOURS.white, 2)], { scale: size / SIZE, opacity: 0.45 });
}

function grid(rows: string[][][], cellWidth: number, cellHeight: number): Buffer {
  const width = GAP + Math.max(...rows.map((row) => row.length)) * (cellWidth + GAP);
  const height = GAP + rows.length * (cellHeight + GAP);
  const cells = rows.map((row, down) =>
    row.map((cell, across) => place(cell, { x: GAP + across * (cellWidth + GAP), y: GAP + down * (cellHeight + GAP) })),
  );
  const attributes = { xmlns: 'http://www.w3.org/2000/svg', width, height };
  return render(tag('svg', attributes, [flat.rect(0, 0, width, height, COLOURS.paper), cells]), width);
}

/** A PNG of one chapter: the cover (also at its Library size) and each page above its words. */
export function chapterSheet({ pictures, words }: DrawnChapter): Buffer {
  const [size, columns, smallCover] = [400, 3, 90];
  const cells = [
    [
      thumbnail(pictures.cover, size),
      place(thumbnail(pictures.cover, smallCover), { x: size - smallCover, y: size + 4 }),
      ...caption(words?.title ?? '', size),
    ],
    ...pictures.pages.map((svg, page) => [
      thumbnail(svg, size),
      safeAreaMarks(size),
      ...caption(`${page + 1}. ${words?.pages[page] ?? ''}`, size),
    ]),
  ];
  const rows = cells.flatMap((_, at) => (at % columns === 0 ? [cells.slice(at, at + columns)] : []));
  return grid(rows, size, size + LINE_HEIGHT * 4.5);
}

/** A PNG of a whole book, one chapter to a row, for judging its variety. */
export function overviewSheet(chapters: DrawnChapter[]): Buffer {
  const size = 200;
  const rows = chapters.map(({ pictures }) => [pictures.cover, ...pictures.pages].map((svg) => [thumbnail(svg, size)]));
  return grid(rows, size, size);
}
