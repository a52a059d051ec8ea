import { moonsHopped, type AnimalType, type Attempt, type RoundOf } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Drawing } from '@/components/common/Drawing';
import { HeroFace } from '@/components/common/HeroFace';
import { Moving } from '@/components/common/Moving';
import { Pill } from '@/components/common/Pill';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { EARTH, MOON } from '@/constants/art/space';
import { POP_IN } from '@/constants/keyframes';
import { COLOURS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { moonsAwayText, moonsText } from '@/i18n/phrases';
import { useTranslate } from '@/store/language';
import { FigureBar } from '../Gauges';
import { BOARD } from '../tableLayout';

const [END, HOPPER] = [62, 50];

interface HopBoardProps {
  round: RoundOf<'hops'>;
  attempt: Attempt;
  host: AnimalType;
  unit: number;
}

/** The host hops from Earth to the visitor, with the Moons so far and the Moons to go. */
export function HopBoard({ round, attempt, host, unit }: HopBoardProps): ReactElement {
  const t = useTranslate();
  const { visitor, figure: goal } = round.goal;
  const hopped = moonsHopped(round, attempt);
  const toGo = hopped < goal ? t('games.toGo', { count: goal - hopped }) : moonsText(t, goal);
  const path = (BOARD.width - 2 * END) * unit;
  useAnnouncement(hopped < goal ? toGo : undefined);

  return (
    <View style={[styles.board, { gap: 6 * unit }]}>
      <Pill
        testID="hop-goal"
        picture={<Drawing svg={MOON} size={20 * unit} />}
        text={moonsAwayText(t, goal)}
        size={17 * unit}
        style={styles.goal}
      />
      <View style={styles.way}>
        <Drawing svg={EARTH} size={END * unit} />
        <View style={{ width: path, paddingBottom: (END / 2 - 7) * unit }}>
          <Moving
            key={hopped}
            keyframes={POP_IN}
            ms={260}
            once
            style={{ width: HOPPER * unit, marginLeft: ((path - HOPPER * unit) * hopped) / goal }}
          >
            <HeroFace animal={host} size={HOPPER * unit} />
          </Moving>
          <FigureBar share={hopped / goal} height={14 * unit} />
        </View>
        <VisitorBadge visitor={visitor} size={END * unit} isStarred={hopped === goal} />
      </View>
      <AppText testID="hops-to-go" font="title" size={28 * unit} colour={COLOURS.paper} shadow centred maxScale={1.4}>
        {toGo}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { alignSelf: 'stretch' },
  goal: { alignSelf: 'flex-end' },
  way: { flexDirection: 'row', alignItems: 'flex-end' },
});
