import { ANIMALS, chapterStates } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayAndTime } from '@/i18n/dates';
import { useLanguage, useTranslate } from '@/store/language';
import type { Backup } from '@/store/save/backupFile';
import { ExplorerRow } from './ExplorerRow';
import { Caption, Note } from './Section';

/** What a backup holds, for a grown-up to see before restoring it. */
export function BackupContents({ backup }: { backup: Backup }): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  return (
    <View testID="backup-contents" style={styles.contents}>
      <Note testID="backup-date">{t('backup.savedAt', { date: formatDayAndTime(backup.savedAt, language) })}</Note>
      {backup.explorers.map(({ number, progress, journal }) => {
        const open = ANIMALS.flatMap((animal) => chapterStates(progress, animal)).filter((state) => state !== 'locked');
        const details = [t('backup.chapters', { total: open.length }), t('backup.entries', { total: journal.length })];
        return <ExplorerRow key={number} number={number} details={details} />;
      })}
      <Caption>{t('backup.howRestored')}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  contents: { gap: 10 },
});
