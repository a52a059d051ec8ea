import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { formatDayAndTime } from '@/i18n/dates';
import { useSavedSky } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import { Caption, Detail, Section } from './Section';

export function About(): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const fetchedAt = useSavedSky((sky) => sky?.day.fetchedAt);
  return (
    <Section testID="about" icon="rocket" title={t('grownUps.about.title')}>
      <AppText size={16}>{t('grownUps.about.stored')}</AppText>
      <AppText size={16}>{t('grownUps.about.untracked')}</AppText>
      <Caption>{t('grownUps.about.credit')}</Caption>
      <Detail
        testID="sky-updated"
        label={t('grownUps.about.skyUpdated')}
        value={fetchedAt ? formatDayAndTime(fetchedAt, language) : t('grownUps.about.never')}
      />
    </Section>
  );
}
