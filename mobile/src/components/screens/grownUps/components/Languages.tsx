import { LANGUAGES } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Squashy } from '@/components/common/Squashy';
import { CHUNKY, COLOURS, TOUCH } from '@/constants/theme';
import { useLargeText } from '@/hooks/useTextScale';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { stores } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import { Section } from './Section';

export function Languages(): ReactElement {
  const t = useTranslate();
  const hasLargeText = useLargeText();
  const current = useLanguage();
  return (
    <Section icon="globe" title={t('grownUps.language')}>
      <View role="radiogroup" aria-label={t('grownUps.language')} style={styles.choices}>
        {LANGUAGES.map((language) => {
          const name = LANGUAGE_NAMES[language];
          const isChosen = language === current;
          return (
            <Squashy
              key={language}
              testID={`language-${language}`}
              role="radio"
              aria-checked={isChosen}
              label={name}
              accessibilityLanguage={language}
              onPress={() => void stores.changeSettings({ language })}
              style={[styles.choice, hasLargeText && styles.wide, isChosen && styles.chosen]}
            >
              {isChosen && <Icon name="check" size={22} />}
              <AppText language={language}>{name}</AppText>
            </Squashy>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  choice: {
    ...CHUNKY,
    borderBottomWidth: 5,
    minHeight: TOUCH,
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: 16,
    backgroundColor: COLOURS.white,
  },
  wide: { flexBasis: '100%' },
  chosen: { backgroundColor: COLOURS.gold },
});
