import { FONT_FILES } from '@generated/fonts';
import { Asset } from 'expo-asset';

export type FontFamily = keyof typeof FONT_FILES;

export function fontAddress(family: FontFamily): string {
  return Asset.fromModule(FONT_FILES[family]).uri;
}
