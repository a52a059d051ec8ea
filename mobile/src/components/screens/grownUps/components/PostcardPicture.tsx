import { childName, type Visitor } from '@space-visitors/domain';
import { visitorColour, visitorPortrait } from '@space-visitors/stories/heroes';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Drawing } from '@/components/common/Drawing';
import { COLOURS, OUTLINE } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { moonsAwayText } from '@/i18n/phrases';
import { useLanguage, useTranslate } from '@/store/language';

/** The browser's capture crops a drawing that does not state its size. */
function sized(svg: string, size: number): string {
  return svg.replace('<svg ', `<svg width="${size}" height="${size}" `);
}

interface PostcardPictureProps {
  visitor: Visitor;
  message: string;
  ref: Ref<View>;
}

/** The card as it is captured. Its corners are square, because a picture's are. */
export function PostcardPicture({ visitor, message, ref }: PostcardPictureProps): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const { isTablet, width } = useScreenShape();
  const heroSize = isTablet ? 170 : Math.min(128, Math.round(width * 0.3));
  return (
    <View ref={ref} testID="postcard-card" collapsable={false} style={styles.card}>
      <View style={styles.sky}>
        <View style={[styles.halo, { backgroundColor: `${visitorColour(visitor)}38` }]}>
          <Drawing svg={sized(visitorPortrait(visitor), heroSize)} size={heroSize} />
        </View>
        <View style={styles.words}>
          <AppText size={14} colour={COLOURS.starlight} maxScale={1.3}>
            {t('grownUps.postcard.greeting')}
          </AppText>
          <AppText font="title" size={23} colour={COLOURS.gold} maxScale={1.3}>
            {childName(visitor, language)}
          </AppText>
          <AppText size={15} colour={COLOURS.paper} maxScale={1.3}>
            {moonsAwayText(t, visitor.lunarDist)}
          </AppText>
        </View>
      </View>
      {message !== '' && (
        <Text maxFontSizeMultiplier={1.5} style={styles.message}>
          {message}
        </Text>
      )}
      <AppText font="title" size={13} colour={COLOURS.softInk} maxScale={1.3} style={styles.signature}>
        {t('title.name')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 8, borderWidth: OUTLINE, borderColor: COLOURS.ink, backgroundColor: COLOURS.paper },
  sky: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderRadius: 12,
    backgroundColor: COLOURS.skyTop,
  },
  halo: { borderRadius: 999 },
  words: { flex: 1, gap: 2 },
  // In the system's font, which has whatever a grown-up may type.
  message: { paddingHorizontal: 6, fontSize: 17, lineHeight: 24, color: COLOURS.ink, textAlign: 'center' },
  signature: { alignSelf: 'flex-end' },
});
