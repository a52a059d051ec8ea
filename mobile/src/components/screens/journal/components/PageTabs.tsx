import { JOURNAL_KINDS, type JournalEntry, type JournalKind } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PAPER } from '@/components/common/PaperCard';
import { Tap } from '@/components/common/Tap';
import { COLOURS, GAP, OUTLINE, TOUCH } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { formatNumber } from '@/i18n/numbers';
import { useLanguage } from '@/store/language';

const ICONS = { visitor: 'radar', fact: 'bulb', sticker: 'shield' } as const;
/** On a phone held sideways the tabs stand beside the page. */
export const SIDE_TABS_WIDTH = 124;

interface PageTabsProps {
  entries: JournalEntry[];
  open: JournalKind;
  onOpen: (kind: JournalKind) => void;
}

export function PageTabs({ entries, open, onOpen }: PageTabsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isTablet, isSideways } = useScreenShape();
  return (
    <View role="tablist" style={[styles.tabs, isSideways ? styles.down : styles.across]}>
      {JOURNAL_KINDS.map((kind) => {
        const count = formatNumber(entries.filter((entry) => entry.kind === kind).length, language);
        const isOpen = kind === open;
        const colour = isOpen ? COLOURS.ink : COLOURS.paper;
        return (
          <Tap
            key={kind}
            testID={`journal-${kind}s`}
            role="tab"
            aria-selected={isOpen}
            label={`${t(`journal.pages.${kind}`)}, ${count}`}
            repeatable
            onPress={() => onOpen(kind)}
            style={[styles.tab, isOpen ? styles.open : styles.shut]}
          >
            <View style={styles.count}>
              <Icon name={ICONS[kind]} size={isTablet ? 32 : 24} />
              <AppText font="title" size={isTablet ? 24 : 18} colour={colour} maxScale={1.3}>
                {count}
              </AppText>
            </View>
            <AppText font="title" size={isTablet ? 20 : 14} colour={colour} centred maxScale={1.15}>
              {t(`journal.pages.${kind}`)}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { justifyContent: 'center', gap: 6, padding: GAP, paddingBottom: 6 },
  across: { flexDirection: 'row' },
  down: { width: SIDE_TABS_WIDTH, paddingRight: 0 },
  tab: {
    ...PAPER,
    flex: 1,
    maxWidth: 220,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 3,
    borderRadius: 16,
  },
  open: { backgroundColor: COLOURS.gold },
  shut: { marginTop: 4, borderBottomWidth: OUTLINE, backgroundColor: COLOURS.header },
  count: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
