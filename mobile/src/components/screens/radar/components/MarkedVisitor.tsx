import type { Visitor } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import type { VisitorMarks } from '../useVisitorMarks';

interface MarkedVisitorProps {
  visitor: Visitor;
  marks: VisitorMarks;
  size: number;
  markSize: number;
  tickTestID?: string;
}

/** A visitor on its rock: asleep, or awake with a tick. */
export function MarkedVisitor({ visitor, marks, size, markSize, tickTestID }: MarkedVisitorProps): ReactElement {
  const { isAwake, isStarred, hasStory } = marks;
  return (
    <VisitorBadge visitor={visitor} mood={isAwake ? 'happy' : 'asleep'} {...{ size, markSize, isStarred, hasStory }}>
      {isAwake && (
        <View testID={tickTestID} style={[styles.tick, hasStory ? styles.left : styles.right]}>
          <Icon name="tick" size={markSize * 1.1} />
        </View>
      )}
    </VisitorBadge>
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
  left: { left: 0 },
  right: { right: 0 },
});
