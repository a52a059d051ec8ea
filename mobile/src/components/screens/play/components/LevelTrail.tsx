import { levelState, SHIELD_LEVELS, type LevelState, type ShieldLevel } from '@space-visitors/domain';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { LevelSticker } from '@/components/common/LevelSticker';
import { NightSky } from '@/components/common/NightSky';
import { Squashy } from '@/components/common/Squashy';
import { lookOf } from '@/constants/levelLooks';
import { CHUNKY, COLOURS, OUTLINE, TOUCH } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTranslate } from '@/store/language';
import { ROOMY_FROM } from '../playLayout';

const STATE_WORDS = { won: 'done', next: 'available', locked: 'locked' } as const;
const PATH_WIDTH = 6;
/** From stop to stop in a single row. */
const STRIDE = TOUCH + 8;

interface StopProps {
  level: ShieldLevel;
  state: LevelState;
  size: number;
  onPlay: (level: ShieldLevel) => void;
}

function Stop({ level, state, size, onPlay }: StopProps): ReactElement {
  const t = useTranslate();
  const { sky, colour } = lookOf(level);
  const isLocked = state === 'locked';
  const side = size * (isLocked ? 0.78 : 1);
  const disc = { width: side, height: side, borderRadius: side / 2 };
  return (
    <Squashy
      testID={`shield-level-${level.number}`}
      label={`${t('shield.level', { number: level.number })}, ${t(`missions.states.${STATE_WORDS[state]}`)}`}
      disabled={isLocked}
      onPress={() => onPlay(level)}
      style={[styles.centre, { width: size, height: size }]}
    >
      {state === 'won' ? (
        <LevelSticker level={level} size={size * 0.86} />
      ) : (
        <View
          style={[
            styles.centre,
            disc,
            isLocked ? { borderWidth: OUTLINE, borderColor: colour, backgroundColor: sky[0] } : styles.next,
          ]}
        >
          <AppText font="title" size={side * 0.46} colour={isLocked ? COLOURS.paper : COLOURS.ink} maxScale={1.4}>
            {String(level.number)}
          </AppText>
          <Icon name={isLocked ? 'lock' : 'play'} size={side * 0.42} style={styles.mark} />
        </View>
      )}
    </Squashy>
  );
}

/**
 * The twelve levels on a path that winds to and fro. A level that is won shows its sticker.
 * On a short screen that would push every game out of view, so it is one row that slides, opened at the next level.
 */
export function LevelTrail({ levelsWon, onPlay }: Pick<StopProps, 'onPlay'> & { levelsWon: number }): ReactElement {
  const { isTablet, isWide, isShort, width } = useScreenShape();
  const slider = useRef<ScrollView>(null);
  const isOneRow = isShort && !isTablet && width < ROOMY_FROM;
  const isLarge = isTablet && !isShort;
  const size = isLarge ? 76 : TOUCH;
  const columns = isOneRow ? SHIELD_LEVELS.length : isTablet && !isWide ? 6 : 4;
  const rows = Array.from({ length: SHIELD_LEVELS.length / columns }, (_, row) =>
    SHIELD_LEVELS.slice(row * columns, (row + 1) * columns),
  );
  const rowHeight = size + (isLarge ? 18 : 6);
  const trail = rows.map((levels, row) => {
    const goesLeft = row % 2 === 1;
    const inset = (size - PATH_WIDTH) / 2;
    return (
      <View key={row} style={[styles.row, { height: rowHeight, flexDirection: goesLeft ? 'row-reverse' : 'row' }]}>
        <View style={[styles.path, { left: inset, right: inset, height: PATH_WIDTH }]} />
        {row < rows.length - 1 && (
          <View
            style={[styles.path, styles.turn, goesLeft ? { left: inset } : { right: inset }, { height: rowHeight }]}
          />
        )}
        {levels.map((level) => (
          <Stop key={level.number} level={level} state={levelState(levelsWon, level)} size={size} onPlay={onPlay} />
        ))}
      </View>
    );
  });
  return (
    <View style={{ height: rows.length * rowHeight + 14 }}>
      <NightSky style={styles.sky}>
        {isOneRow ? (
          <ScrollView
            ref={slider}
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={[styles.trail, { width: columns * STRIDE + 16 }]}
            onLayout={() => slider.current?.scrollTo({ x: (levelsWon - 1.5) * STRIDE, animated: false })}
          >
            {trail}
          </ScrollView>
        ) : (
          <View style={styles.trail}>{trail}</View>
        )}
      </NightSky>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { borderRadius: 16, borderWidth: OUTLINE, borderColor: COLOURS.ink },
  trail: { flexGrow: 1, flexDirection: 'column', justifyContent: 'center', paddingHorizontal: 12 },
  row: { alignItems: 'center', justifyContent: 'space-between' },
  path: { position: 'absolute', backgroundColor: '#8577D6' },
  turn: { top: '50%', width: PATH_WIDTH },
  centre: { alignItems: 'center', justifyContent: 'center' },
  next: { ...CHUNKY, borderBottomWidth: 6, backgroundColor: COLOURS.gold },
  mark: { position: 'absolute', right: -9, bottom: -8 },
});
