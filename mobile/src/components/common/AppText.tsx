import type { Language } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { fontFor, lineHeightFor, type FontRole } from '@/constants/fonts';
import { COLOURS } from '@/constants/theme';
import { useLanguage } from '@/store/language';
import { joinWords, textSize, WHOLE_WORDS_STYLE } from './textPlatform';

export interface AppTextProps extends Omit<TextProps, 'children'> {
  children: string;
  font?: FontRole;
  size?: number;
  colour?: string;
  centred?: boolean;
  /** A hard ink shadow, for light text on the sky. */
  shadow?: boolean;
  /** The most that the device's text size may enlarge it. */
  maxScale?: number;
  /** For text that is not in the app's language. */
  language?: Language;
  /** From one character up to another, shown on gold. */
  highlight?: readonly [start: number, end: number];
}

/** Where a text marks its own break points, lines break only there. */
function marksBreaks(text: string, language: Language): boolean {
  if (language === 'zh-Hans') return text.includes('\u200B');
  return language === 'ko' || (language === 'ja' && text.includes(' '));
}

/** All of the app's text: it picks the font and the line breaks for the language. */
export function AppText({
  children: text,
  font = 'body',
  size = 18,
  colour = COLOURS.ink,
  centred = false,
  shadow = false,
  maxScale = 2,
  language: ownLanguage,
  highlight,
  style,
  ...props
}: AppTextProps): ReactElement {
  const appLanguage = useLanguage();
  const language = ownLanguage ?? appLanguage;
  const keepsWords = marksBreaks(text, language);
  const piece = (start: number, end?: number): string =>
    keepsWords ? joinWords(text.slice(start, end)) : text.slice(start, end);

  return (
    <Text
      {...props}
      accessibilityLanguage={language}
      maxFontSizeMultiplier={maxScale}
      style={[
        textSize(size, Math.round(size * lineHeightFor(language, font)), maxScale),
        { fontFamily: fontFor(text, language, font), color: colour },
        keepsWords && WHOLE_WORDS_STYLE,
        centred && styles.centred,
        shadow && [styles.shadow, { textShadowOffset: { width: 0, height: Math.max(2, size / 12) } }],
        style,
      ]}
    >
      {/* No bare string has a sibling: a page translator replaces such text nodes, and React then fails to find them. */}
      {highlight ? (
        <>
          <Text>{piece(0, highlight[0])}</Text>
          <Text testID="spoken-word" style={styles.highlight}>
            {piece(...highlight)}
          </Text>
          <Text>{piece(highlight[1])}</Text>
        </>
      ) : (
        piece(0)
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  // Android draws no shadow at radius 0.
  shadow: { textShadowColor: COLOURS.ink, textShadowRadius: 0.5 },
  highlight: { backgroundColor: COLOURS.gold, borderRadius: 6 },
});
