import type { Language } from '@space-visitors/domain';
import type { View } from 'react-native';

export const POSTCARD_FILE_NAME = 'space-postcard.png';

export interface Postcard {
  /** The view to take a picture of. */
  card: View;
  language: Language;
  subject: string;
  message: string;
}

/** None of these means that it was sent: Android says so whatever happened, and a browser never knows. */
export type PostcardOutcome = 'handedOver' | 'saved' | 'cancelled' | 'noMail';
