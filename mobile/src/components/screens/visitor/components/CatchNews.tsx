import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Moving } from '@/components/common/Moving';
import { Pill } from '@/components/common/Pill';
import { POP_IN } from '@/constants/keyframes';
import { COLOURS } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';

export function SpecialRibbon({ text }: { text: string }): ReactElement {
  const size = useScreenShape().isTablet ? 21 : 16;
  return (
    <Moving keyframes={POP_IN} ms={700} once style={styles.ribbon}>
      <Pill
        testID="catch-special"
        picture={<Icon name="sparkle" size={size + 6} />}
        text={text}
        size={size}
        maxScale={1.3}
      />
    </Moving>
  );
}

/** What a catch has to say on the Visitor's own page. */
export function CatchNews({ special, isTomorrow }: { special?: string; isTomorrow: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.news}>
      {special && <SpecialRibbon text={special} />}
      {isTomorrow && (
        <Pill
          testID="story-tomorrow"
          picture={<Icon name="moon" size={18} />}
          text={t('catch.tomorrow')}
          colour={COLOURS.mist}
          size={14}
          maxScale={1.3}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  news: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: 4 },
  ribbon: { alignSelf: 'center', maxWidth: '100%' },
});
