import type { Visitor } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Moving } from '@/components/common/Moving';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { FLOAT } from '@/constants/keyframes';

const MOST_IN_LINE = 7;
const OVERLAP = 0.1;

/** The day's visitors, bobbing along the report's top edge. */
export function LineUp({
  visitors,
  width,
  most,
}: {
  visitors: readonly Visitor[];
  width: number;
  most: number;
}): ReactElement {
  const shown = visitors.slice(0, MOST_IN_LINE);
  const size = Math.min(most, width / shown.length / (1 - 2 * OVERLAP));
  return (
    <View style={[styles.line, { marginBottom: -size * 0.25 }]}>
      {shown.map((visitor, i) => (
        <Moving
          key={visitor.id}
          keyframes={FLOAT}
          ms={2600}
          phase={(i * 0.382) % 1}
          style={{ marginHorizontal: -size * OVERLAP }}
        >
          <VisitorBadge visitor={visitor} size={size} mood="laughing" />
        </Moving>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'center', zIndex: 1, pointerEvents: 'none' },
});
