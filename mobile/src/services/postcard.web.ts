import { fontSheet } from './fontSheet';
import { POSTCARD_FILE_NAME, type Postcard, type PostcardOutcome } from './postcardTypes';

// A mailto link cannot carry a picture.
export const CAN_ATTACH_TO_MAIL = false;

// In a script of its own, because it brings html2canvas.
const loadCapture = (): Promise<typeof import('react-native-view-shot')> => import('react-native-view-shot');

/** A browser holds the picture only in memory. */
export async function discardPostcard(): Promise<void> {}

/** Fetches the capture's script, so that a postcard can be made offline. */
export async function preparePostcards(): Promise<void> {
  await loadCapture();
}

export async function handOverPostcard({ card, language, subject }: Postcard): Promise<PostcardOutcome> {
  const [{ captureRef }, fonts] = await Promise.all([loadCapture(), fontSheet(language)]);
  // The capture measures its words in a copy of the page, which lacks the fonts that a script has loaded.
  document.head.append(fonts);
  const href = await captureRef(card, { format: 'png', result: 'data-uri' }).finally(() => fonts.remove());
  const files = [new File([await (await fetch(href)).blob()], POSTCARD_FILE_NAME, { type: 'image/png' })];

  if (navigator.canShare?.({ files })) {
    try {
      await navigator.share({ files, title: subject });
      return 'handedOver';
    } catch (error) {
      // Any other refusal, such as a tap that the capture has outlasted, still leaves saving.
      if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    }
  }
  Object.assign(document.createElement('a'), { href, download: POSTCARD_FILE_NAME }).click();
  return 'saved';
}
