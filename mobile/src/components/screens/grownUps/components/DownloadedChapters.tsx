import { chapterKey, heroName, LATER_CHAPTERS } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { HeroFace } from '@/components/common/HeroFace';
import { useCatalogue, useDownloads } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import { sizeText } from '../sizeText';
import { Caption, Detail, Section } from './Section';

export function DownloadedChapters(): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const downloads = useDownloads();
  const catalogue = useCatalogue();
  const chapters = LATER_CHAPTERS.flatMap((ref) => {
    const key = chapterKey(ref);
    return downloads[key] ? [{ ...ref, key, bytes: downloads[key].bytes }] : [];
  });
  const totalBytes = chapters.reduce((sum, { bytes }) => sum + bytes, 0);

  return (
    <Section testID="downloads" icon="book" title={t('grownUps.downloads.title')}>
      <Caption>{t(chapters.length > 0 ? 'grownUps.downloads.kept' : 'grownUps.downloads.none')}</Caption>
      {chapters.map(({ animal, index, key, bytes }) => (
        <View key={key} testID={`download-${key}`} accessible style={styles.chapter}>
          <HeroFace animal={animal} size={40} />
          <View style={styles.words}>
            <AppText size={16}>{catalogue[key]?.title[language] ?? heroName(animal, language)}</AppText>
            <Caption>{t('library.chapter', { index })}</Caption>
          </View>
          <Caption>{sizeText(t, bytes)}</Caption>
        </View>
      ))}
      {chapters.length > 0 && (
        <Detail testID="downloads-total" label={t('grownUps.downloads.total')} value={sizeText(t, totalBytes)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chapter: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
});
