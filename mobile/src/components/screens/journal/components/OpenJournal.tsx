import {
  DECORATIONS,
  JOURNAL_KINDS,
  type Decoration,
  type JournalEntry,
  type JournalKind,
} from '@space-visitors/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenShape } from '@/hooks/useScreenShape';
import { usePlus } from '@/store';
import { DecorateButton } from './DecorateButton';
import { DecorationTray } from './DecorationTray';
import { EmptyPage } from './EmptyPage';
import { PageList } from './PageList';
import { PageTabs, useSideTabsWidth } from './PageTabs';

interface OpenJournalProps {
  entries: JournalEntry[];
  /** A free child asked to decorate. */
  onLocked: () => void;
}

/** Lies open at the page that its link names, or else at its newest entry, until the child turns to another page. */
export function OpenJournal({ entries, onLocked }: OpenJournalProps): ReactElement {
  const { width, isSideways } = useScreenShape();
  const insets = useSafeAreaInsets();
  const plus = usePlus();
  const linked = useLocalSearchParams().page;
  const sideTabsWidth = useSideTabsWidth();
  const [turned, setTurned] = useState<{ to: JournalKind; newestId?: string }>();
  const [picked, setPicked] = useState<Decoration>();

  const newest = entries.at(-1);
  const lastOpen = turned && turned.newestId === newest?.id ? turned.to : newest?.kind;
  const kind = JOURNAL_KINDS.find((known) => known === linked) ?? lastOpen ?? 'visitor';
  const page = entries.filter((entry) => entry.kind === kind);
  const decoration = plus ? picked : undefined;
  const edges = { paddingLeft: insets.left, paddingRight: insets.right };
  const pageWidth = width - insets.left - insets.right - (isSideways ? sideTabsWidth : 0);

  function turnTo(to: JournalKind): void {
    if (linked) router.setParams({ page: undefined });
    setTurned({ to, newestId: newest?.id });
  }

  return (
    <View style={[styles.fill, edges, isSideways && styles.sideBySide]}>
      <PageTabs entries={entries} open={kind} onOpen={turnTo} />
      {page.length === 0 ? (
        <EmptyPage kind={kind} />
      ) : (
        <View style={styles.fill}>
          <PageList
            key={`${kind}/${newest?.id}`}
            kind={kind}
            entries={page}
            width={pageWidth}
            decoration={decoration}
          />
          {decoration ? (
            <DecorationTray picked={decoration} onPick={setPicked} onDone={() => setPicked(undefined)} />
          ) : (
            <DecorateButton isLocked={!plus} onPress={plus ? () => setPicked(DECORATIONS[0]) : onLocked} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
