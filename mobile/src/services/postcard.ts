import { File, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { captureRef } from 'react-native-view-shot';
import { POSTCARD_FILE_NAME, type Postcard, type PostcardOutcome } from './postcardTypes';

export const CAN_ATTACH_TO_MAIL: boolean = true;

const pictureFile = (): File => new File(Paths.cache, POSTCARD_FILE_NAME);

/** The picture shows the message, so it is not kept. Android's mail app may still read it until the screen closes. */
export async function discardPostcard(): Promise<void> {
  const picture = pictureFile();
  if (picture.exists) picture.delete();
}

/** A phone has all that a postcard needs. */
export async function preparePostcards(): Promise<void> {}

export async function handOverPostcard({ card, subject, message }: Postcard): Promise<PostcardOutcome> {
  if (!(await isAvailableAsync())) return 'noMail';
  // Written to the app's cache, which both composers may read. The capture's own file can lie outside it.
  const png = await captureRef(card, { format: 'png', result: 'base64' });
  const picture = pictureFile();
  picture.create({ overwrite: true });
  picture.write(png, { encoding: 'base64' });
  const { status } = await composeAsync({ subject, body: message, isHtml: false, attachments: [picture.uri] });
  return status === MailComposerStatus.CANCELLED ? 'cancelled' : 'handedOver';
}
