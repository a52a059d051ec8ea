import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PaperCard } from '@/components/common/PaperCard';
import type { IconName } from '@/constants/art/icons';
import { COLOURS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface SectionProps {
  icon: IconName;
  title: string;
  testID?: string;
  children: ReactNode;
}

export function Section({ icon, title, testID, children }: SectionProps): ReactElement {
  return (
    <PaperCard testID={testID} style={styles.card}>
      <View style={styles.heading}>
        <Icon name={icon} />
        <AppText role="heading" aria-level={2} font="title" size={21} maxScale={1.5} style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </PaperCard>
  );
}

/** Second-rank text. */
export function Caption({ children, testID }: { children: string; testID?: string }): ReactElement {
  return (
    <AppText testID={testID} size={15} colour={COLOURS.softInk}>
      {children}
    </AppText>
  );
}

/** What came of the last tap. A screen reader announces it. */
export function Note({ children, testID }: { children: string; testID: string }): ReactElement {
  useAnnouncement(children);
  return (
    <View testID={testID} style={styles.note}>
      <AppText size={15}>{children}</AppText>
    </View>
  );
}

/** A label and its value, which moves under the label when the two do not fit on one line. */
export function Detail({ label, value, testID }: { label: string; value: string; testID?: string }): ReactElement {
  return (
    <View accessible style={styles.detail}>
      <Caption>{label}</Caption>
      <AppText testID={testID} size={17} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  note: {
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: COLOURS.ink,
    backgroundColor: COLOURS.gold,
  },
  detail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingTop: 8,
    borderTopWidth: 2,
    borderColor: COLOURS.paperShade,
  },
  value: { flexShrink: 1 },
});
