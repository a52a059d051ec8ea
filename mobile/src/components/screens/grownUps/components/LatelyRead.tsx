import { chapterKey, heroName, latelyRead, type ExplorerNumber } from '@space-visitors/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/common/AppText';
import { HeroFace } from '@/components/common/HeroFace';
import { COLOURS } from '@/constants/theme';
import { formatDay } from '@/i18n/dates';
import { stores, useCatalogue, useExplorerList } from '@/store';
import type { Explorer } from '@/store/explorer/explorer';
import { useLanguage, useTranslate } from '@/store/language';
import { ExplorerRow } from './ExplorerRow';
import { Caption, Note, Section } from './Section';

export function LatelyRead(): ReactElement {
  const t = useTranslate();
  const numbers = useExplorerList((list) => list.numbers);
  return (
    <Section testID="lately-read" icon="bulb" title={t('talk.title')}>
      <Caption>{t('talk.about')}</Caption>
      {numbers.map((number) => (
        <View key={number} testID={`lately-read-${number}`} style={styles.explorer}>
          {numbers.length > 1 && <ExplorerRow number={number} />}
          <ExplorerReading number={number} />
        </View>
      ))}
    </Section>
  );
}

/** The records of a child who is not playing have to be read first. */
function ExplorerReading({ number }: { number: ExplorerNumber }): ReactElement | null {
  const t = useTranslate();
  const [explorer, setExplorer] = useState<Explorer | 'unreadable'>();
  useEffect(() => {
    stores.openExplorer(number).then(setExplorer, () => setExplorer('unreadable'));
  }, [number]);
  if (explorer === 'unreadable') return <Note testID="lately-read-failed">{t('talk.unreadable')}</Note>;
  return explorer ? <Chapters progressStore={explorer.useProgress} /> : null;
}

function Chapters({ progressStore }: { progressStore: Explorer['useProgress'] }): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const catalogue = useCatalogue();
  const readings = latelyRead(useStore(progressStore));
  if (readings.length === 0) return <AppText size={16}>{t('talk.none')}</AppText>;
  return (
    <>
      {readings.map(({ chapter, at }) => {
        const { animal, index } = chapter;
        const key = chapterKey(chapter);
        return (
          <View key={key} testID={`talk-${key}`} style={styles.chapter}>
            <View style={styles.heading}>
              <HeroFace animal={animal} size={40} />
              <View style={styles.words}>
                <AppText font="title" size={17}>
                  {catalogue[key]?.title[language] ?? heroName(animal, language)}
                </AppText>
                <Caption>{`${t('library.chapter', { index })}, ${formatDay(at, language)}`}</Caption>
              </View>
            </View>
            <AppText size={16}>{t(`ideas.${animal}.${index}.idea`)}</AppText>
            <View style={styles.question}>
              <Caption>{t('talk.ask')}</Caption>
              <AppText size={16}>{t(`ideas.${animal}.${index}.question`)}</AppText>
            </View>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  explorer: { gap: 10 },
  chapter: { gap: 6, paddingTop: 8, borderTopWidth: 2, borderColor: COLOURS.paperShade },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
  question: { paddingVertical: 6, paddingHorizontal: 10, borderRadius: 12, backgroundColor: COLOURS.white },
});
