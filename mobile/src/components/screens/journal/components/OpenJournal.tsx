import { DECORATIONS, journalPage, type Decoration, type JournalEntry, type JournalKind } from '@space-visitors/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { GAP } from '@/constants/theme';
import { usePlus } from '@/store/entitlement';
import { useProgress } from '@/store/progress';
import { DecorationTray } from './DecorationTray';
import { EmptyPage } from './EmptyPage';
import { EntryList } from './EntryList';
import { PageTabs } from './PageTabs';

interface OpenJournalProps {
  entries: JournalEntry[];
  /** A free child asked to decorate. */
  onLocked: () => void;
}

/** Lies open at its newest entry, until the child turns to another page. */
export function OpenJournal({ entries, onLocked }: OpenJournalProps): ReactElement {
  const { t } = useTranslation();
  const plus = usePlus();
  const followedAt = useProgress((progress) => progress.followedAt);
  const [turned, setTurned] = useState<{ to: JournalKind; newestId?: string }>();
  const [picked, setPicked] = useState<Decoration>();

  const newest = entries.at(-1);
  const kind = turned && turned.newestId === newest?.id ? turned.to : (newest?.kind ?? 'visitor');
  const page = journalPage(entries, kind, followedAt);
  const decoration = plus ? picked : undefined;

  return (
    <>
      <PageTabs entries={entries} open={kind} onOpen={(to) => setTurned({ to, newestId: newest?.id })} />
      {page.length === 0 ? (
        <EmptyPage kind={kind} />
      ) : (
        <>
          <EntryList key={`${kind}/${newest?.id}`} kind={kind} entries={page} decoration={decoration} />
          {decoration ? (
            <DecorationTray picked={decoration} onPick={setPicked} onDone={() => setPicked(undefined)} />
          ) : (
            <ChunkyButton
              testID="decorate"
              icon={plus ? 'brush' : 'lock'}
              tone={plus ? 'green' : 'white'}
              textSize={18}
              label={t('journal.decorate')}
              onPress={plus ? () => setPicked(DECORATIONS[0]) : onLocked}
              style={styles.decorate}
            />
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  decorate: { position: 'absolute', right: GAP, bottom: 8 },
});
