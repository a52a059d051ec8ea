import type { GameCard } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { LivelyVisitor } from '@/components/common/LivelyVisitor';
import { Moving } from '@/components/common/Moving';
import { QUESTION_MARK } from '@/constants/art/games';
import { POP_IN } from '@/constants/keyframes';
import { COLOURS, OUTLINE } from '@/constants/theme';

/** Empty until the answer steps into it, since anyone shown here sooner would be taken for the answer. */
export function SpotlightBoard({ answer, size }: { answer: GameCard | undefined; size: number }): ReactElement {
  return (
    <View style={[styles.spotlight, { width: size, height: size, borderRadius: size / 2 }]}>
      {answer?.kind === 'visitor' ? (
        <Moving keyframes={POP_IN} ms={420} once>
          <LivelyVisitor visitor={answer.visitor} size={size} />
        </Moving>
      ) : (
        <Drawing svg={QUESTION_MARK} size={size * 0.5} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spotlight: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE,
    borderStyle: 'dashed',
    borderColor: COLOURS.gold,
    backgroundColor: `${COLOURS.gold}20`,
  },
});
