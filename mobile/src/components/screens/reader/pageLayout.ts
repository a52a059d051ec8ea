import { setText, SMALLEST_PAGE, wordsOf, type PageText, type SetText } from '@space-visitors/domain';
import type { Box } from '@/constants/box';

/** The room at a sheet's foot for the arrows and dots, which stay still as pages turn. */
export const CONTROLS_HEIGHT = 70;
/** How far the paper's rounded edge lies over an upright picture. */
export const PAPER_LIP = 16;
export const GUTTER = 12;
/** Above and below the words, the paper's outline included. */
const WORDS_PADDING = 16;
/** The speaker button, where it lies over a facing page. */
const SPEAKER_ROOM = 68;
const CONTROLS_WIDTH = 300;
/** Pictures keep what matters in their middle three quarters, so no more than the rest is ever cropped. */
const LEAST_SHOWN = 0.75;
/** The share of the screen that a picture keeps, however large the words are. */
const LEAST_PICTURE = 0.3;
const MOST_PICTURE_BESIDE = 0.62;
/** In ems. A shorter line holds too few words to read well. */
const LEAST_MEASURE = 12;
const STEP = 8;
/** The title fonts are at most this much wider than the reading font. */
const TITLE_STRETCH = 1.07;

const SIZES = {
  phone: { largest: 29, comfortable: 20, title: 42, margin: 16 },
  tablet: { largest: 36, comfortable: 26, title: 54, margin: 36 },
};

export interface Room {
  width: number;
  height: number;
  isTablet: boolean;
  insets: { top: number; right: number; bottom: number; left: number };
  textScale: number;
}

export interface SheetLayout {
  /** The words face the picture, where otherwise they lie under it. */
  isSpread: boolean;
  /** Where the paper starts: from the left in a spread, else from the top. */
  paperAt: number;
  /** What shows of the square picture. */
  picture: Box;
  words: Box;
  size: number;
  text: SetText;
}

const sizesFor = (room: Room): (typeof SIZES)['phone'] => (room.isTablet ? SIZES.tablet : SIZES.phone);
const isSpread = (room: Room): boolean => room.width > room.height;

function countDown(from: number, to: number, step: number): number[] {
  return [
    ...Array.from({ length: Math.max(0, Math.ceil((from - to) / step)) }, (_, i) => from - i * step),
    Math.min(from, to),
  ];
}

/** Where the paper may start: with the picture whole and clear of the system's bar, whole, cropped, and at its smallest. */
function paperStops(room: Room): Record<'clear' | 'whole' | 'cropped' | 'least', number> {
  const { width, height, insets } = room;
  const [side, length, inset] = isSpread(room) ? [height, width, insets.left] : [width, height, insets.top];
  const lip = isSpread(room) ? 0 : PAPER_LIP;
  const most = isSpread(room) ? Math.min(width * MOST_PICTURE_BESIDE, width - insets.right - CONTROLS_WIDTH) : height;
  const stop = (at: number): number => Math.floor(Math.min(most, at));
  return {
    clear: stop(side + inset - lip),
    whole: stop(side - lip),
    cropped: stop(side * LEAST_SHOWN),
    least: stop(Math.min(side * LEAST_SHOWN, length * LEAST_PICTURE)),
  };
}

function wordsBox(room: Room, paperAt: number): Box {
  const { width, height, insets, isTablet } = room;
  const { margin } = sizesFor(room);
  const left = isSpread(room) ? paperAt + GUTTER + margin : insets.left + margin;
  const top = isSpread(room) ? insets.top + (isTablet ? SPEAKER_ROOM : 0) : paperAt;
  return {
    left,
    top: top + WORDS_PADDING / 2,
    width: width - left - Math.max(margin, insets.right + margin / 2),
    height: height - top - WORDS_PADDING - CONTROLS_HEIGHT - insets.bottom,
  };
}

function pictureBox(room: Room, paperAt: number): Box {
  const across = isSpread(room) ? room.height : room.width;
  const extent = isSpread(room) ? paperAt : paperAt + PAPER_LIP;
  const side = Math.min(across, Math.floor(paperAt / LEAST_SHOWN));
  const shown = Math.min(side, extent);
  const [start, edge] = [extent - shown, (across - side) / 2];
  return isSpread(room)
    ? { left: start, top: edge, width: shown, height: side }
    : { left: edge, top: start, width: side, height: shown };
}

function sheetAt(room: Room, paperAt: number, size: number, text: SetText): SheetLayout {
  return {
    isSpread: isSpread(room),
    paperAt,
    picture: pictureBox(room, paperAt),
    words: wordsBox(room, paperAt),
    size,
    text,
  };
}

/** Sets one text at any size and place, measuring its words once. */
function setter(room: Room, page: PageText, stretch = 1): (paperAt: number, size: number) => SheetLayout {
  const words = wordsOf(page);
  return (paperAt, size) =>
    sheetAt(room, paperAt, size, setText(page, wordsBox(room, paperAt).width / size / stretch, words));
}

function isNarrowEnough({ words, size, text }: SheetLayout, stretch = 1): boolean {
  return text.width * size * stretch <= words.width;
}

export function fits(sheet: SheetLayout, otherHeight = 0): boolean {
  return isNarrowEnough(sheet) && sheet.text.height * sheet.size + otherHeight <= sheet.words.height;
}

/**
 * A chapter's pages share one size of type: the largest that leaves the picture whole, else a comfortable one with the
 * picture cropped, else the smallest with the picture shrunk. Only text that the device enlarges has to scroll.
 */
export function layOutPages(room: Room, pages: readonly PageText[]): SheetLayout[] {
  const { largest, comfortable } = sizesFor(room);
  const { clear, whole, cropped, least } = paperStops(room);
  const setters = pages.map((page) => setter(room, page));
  const allFit = (paperAt: number, size: number): boolean =>
    wordsBox(room, paperAt).width >= LEAST_MEASURE * size && setters.every((set) => fits(set(paperAt, size)));

  const usual =
    countDown(largest, comfortable, 1).find((size) => allFit(isSpread(room) ? whole : clear, size)) ??
    countDown(comfortable, SMALLEST_PAGE.size, 1).find((size) => allFit(cropped, size)) ??
    SMALLEST_PAGE.size;
  const wanted = Math.max(usual, Math.floor(Math.min(usual, comfortable) * room.textScale));
  // No word is ever broken, so the longest one limits how far the text can be enlarged.
  const size =
    countDown(wanted, usual, 1).find((one) => setters.every((set) => isNarrowEnough(set(least, one)))) ?? usual;

  const stops = [
    ...countDown(clear, whole, STEP),
    ...countDown(whole, cropped, STEP),
    ...countDown(cropped, least, STEP),
  ];
  // A spread's pages share their fold, which the controls keep to.
  const fold = isSpread(room) ? (stops.find((paperAt) => allFit(paperAt, size)) ?? least) : undefined;
  return setters.map((set) => set(fold ?? stops.find((paperAt) => fits(set(paperAt, size))) ?? least, size));
}

/** `otherHeight` is what the cover has besides its title, and `fold` is that of a spread's pages. */
export function layOutCover(room: Room, title: PageText, otherHeight: number, fold: number): SheetLayout {
  const { clear, cropped, least } = paperStops(room);
  const set = setter(room, title, TITLE_STRETCH);
  const { title: largest, comfortable } = sizesFor(room);
  const scale = Math.min(1.4, room.textScale);
  const [usual, smallest] = [Math.floor(1.5 * comfortable * scale), SMALLEST_PAGE.size + 4];
  const tries = (from: number, to: number, stops: number[]): SheetLayout | undefined => {
    for (const size of countDown(from, to, 2)) {
      for (const paperAt of isSpread(room) ? [fold] : stops) {
        const sheet = set(paperAt, size);
        if (isNarrowEnough(sheet, TITLE_STRETCH) && fits(sheet, otherHeight)) return sheet;
      }
    }
    return undefined;
  };
  return (
    tries(Math.floor(largest * scale), usual, [clear]) ??
    tries(usual, smallest, countDown(clear, cropped, STEP)) ??
    tries(usual, smallest, countDown(cropped, least, STEP)) ??
    set(isSpread(room) ? fold : least, smallest)
  );
}
