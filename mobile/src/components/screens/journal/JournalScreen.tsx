import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { HeroCard } from '@/components/common/HeroCard';
import { NightSky } from '@/components/common/NightSky';
import { NotYet } from '@/components/common/NotYet';
import { TabHeader } from '@/components/common/TabHeader';
import { useTranslate } from '@/store/language';
import { OpenJournal } from './components/OpenJournal';
import { useJournalEntries } from './useJournalEntries';

export function JournalScreen(): ReactElement {
  const t = useTranslate();
  const { entries, hasFailed, retry } = useJournalEntries();
  const [asksGrownUp, setAsksGrownUp] = useState(false);
  // The tab stays mounted, and should open on the Journal again.
  useFocusEffect(useCallback(() => () => setAsksGrownUp(false), []));

  if (asksGrownUp) {
    return (
      <NotYet
        testID="ask-grown-up"
        animal="rabbit"
        icon="lock"
        title={t('games.askGrownUp')}
        message={t('journal.lockedNote')}
      >
        <ChunkyButton
          testID="to-journal"
          icon="journal"
          label={t('missions.toJournal')}
          onPress={() => setAsksGrownUp(false)}
        />
      </NotYet>
    );
  }
  return (
    <NightSky testID="journal-screen">
      <TabHeader title={t('tabs.journal')} line={t(hasFailed ? 'journal.unreadable' : 'journal.line')} />
      {entries && <OpenJournal entries={entries} onLocked={() => setAsksGrownUp(true)} />}
      {!entries && hasFailed && (
        <HeroCard animal="bear" title={t('journal.unreadable')}>
          <ChunkyButton testID="journal-retry" icon="retry" label={t('common.tryAgain')} onPress={retry} />
        </HeroCard>
      )}
    </NightSky>
  );
}
