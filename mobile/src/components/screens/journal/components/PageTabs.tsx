import { JOURNAL_KINDS, type JournalEntry, type JournalKind } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PAPER } from '@/components/common/PaperCard';
import { Squashy } from '@/components/common/Squashy';
import { COLOURS, GAP, OUTLINE, TOUCH } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLargeText } from '@/hooks/useTextScale';
import { formatNumber } from '@/i18n/numbers';
import { useLanguage, useTranslate } from '@/store/language';

const ICONS = { visitor: 'radar', fact: 'bulb', sticker: 'shield' } as const;

/** On a phone held sideways the tabs stand beside the page. */
export function useSideTabsWidth(): number {
  return useLargeText() ? 200 : 124;
}

interface PageTabsProps {
  entries: JournalEntry[];
  open: JournalKind;
  onOpen: (kind: JournalKind) => void;
}

export function PageTabs({ entries, open, onOpen }: PageTabsProps): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const { isTablet, isSideways } = useScreenShape();
  const sideWidth = useSideTabsWidth();
  // Three large names do not fit across a phone, so only the open page's is written.
  const isCrowded = useLargeText() && !isTablet;
  return (
    <View role="tablist" style={[styles.tabs, isSideways ? [styles.down, { width: sideWidth }] : styles.across]}>
      {JOURNAL_KINDS.map((kind) => {
        const count = formatNumber(entries.filter((entry) => entry.kind === kind).length, language);
        const isOpen = kind === open;
        const isNamed = isOpen || !isCrowded;
        const colour = isOpen ? COLOURS.ink : COLOURS.paper;
        return (
          <Squashy
            key={kind}
            testID={`journal-${kind}s`}
            role="tab"
            aria-selected={isOpen}
            label={`${t(`journal.pages.${kind}`)}, ${count}`}
            repeatable
            onPress={() => onOpen(kind)}
            style={[styles.tab, isOpen ? styles.open : styles.shut, isOpen && isCrowded && styles.roomy]}
          >
            {isNamed && (
              <AppText font="title" size={isTablet ? 20 : 14} colour={colour} centred>
                {t(`journal.pages.${kind}`)}
              </AppText>
            )}
            <View style={styles.count}>
              <Icon name={ICONS[kind]} size={isTablet ? 32 : 24} />
              {isNamed && (
                <AppText font="title" size={isTablet ? 24 : 18} colour={colour}>
                  {count}
                </AppText>
              )}
            </View>
          </Squashy>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { justifyContent: 'center', gap: 6, padding: GAP, paddingBottom: 6 },
  across: { flexDirection: 'row' },
  down: { paddingRight: 0 },
  tab: {
    ...PAPER,
    flex: 1,
    // The name is read first, and drawn under the count.
    flexDirection: 'column-reverse',
    maxWidth: 220,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 3,
    borderRadius: 16,
  },
  open: { backgroundColor: COLOURS.gold },
  roomy: { flex: 3 },
  shut: { marginTop: 4, borderBottomWidth: OUTLINE, backgroundColor: COLOURS.header },
  count: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
