import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { COLOURS } from '@/constants/theme';
import type { ReportLine } from './useReportLines';

interface ReportLinesProps {
  lines: ReportLine[];
  /** How many times a phone's size. */
  scale: number;
  inTwoColumns: boolean;
}

export function ReportLines({ lines, scale, inTwoColumns }: ReportLinesProps): ReactElement {
  return (
    <View style={[styles.lines, { rowGap: 4 * scale }]}>
      {lines.map(({ id, picture, heading, fact }) => (
        <View
          key={id}
          testID={`report-${id}`}
          style={[styles.line, { width: inTwoColumns ? '50%' : '100%', gap: 8 * scale }]}
        >
          {picture(50 * scale)}
          <View style={styles.words}>
            <AppText font="title" size={18 * scale}>
              {heading}
            </AppText>
            <AppText size={15 * scale} colour={COLOURS.softInk}>
              {fact}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap' },
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  words: { flex: 1 },
});
