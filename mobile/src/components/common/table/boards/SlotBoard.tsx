import type { Attempt, RoundOf } from '@space-visitors/domain';
import { visitorColour } from '@space-visitors/stories/heroes';
import { flatSvg } from '@space-visitors/stories/svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Drawing } from '@/components/common/Drawing';
import { Moving } from '@/components/common/Moving';
import { VisitorFace } from '@/components/common/VisitorFace';
import { QUESTION_MARK } from '@/constants/art/games';
import { EARTH, MOON } from '@/constants/art/space';
import { POP_IN } from '@/constants/keyframes';
import { CHUNKY, COLOURS, OUTLINE } from '@/constants/theme';
import { BOARD } from '../tableLayout';
import { EARTH_ON_MAP, MAP_ORBITS, scaled, slotsFor } from './slots';

/** A framed window on the sky, so that the orbits pass behind its edge and do not just stop. */
const ORBITS = flatSvg(
  BOARD.width,
  BOARD.height,
  MAP_ORBITS.map(
    (r) =>
      `<circle cx="${EARTH_ON_MAP.x}" cy="${EARTH_ON_MAP.y}" r="${r}" fill="${COLOURS.starlight}" fill-opacity=".08" ` +
      `stroke="${COLOURS.starlight}" stroke-width="2" stroke-dasharray="5 7"/>`,
  ).join(''),
);

/** The Moon keeps its true place in the order: before the first orbit, or after it if that visitor is closer. */
function MapBackdrop({ hasCloseVisitor, unit }: { hasCloseVisitor: boolean; unit: number }): ReactElement {
  const { x, y, size } = EARTH_ON_MAP;
  const moon = { left: hasCloseVisitor ? 144 : 58, top: hasCloseVisitor ? 34 : 50, width: 24, height: 24 };
  return (
    <>
      <View testID="map-window" style={[StyleSheet.absoluteFill, styles.map]}>
        <Drawing svg={ORBITS} style={StyleSheet.absoluteFill} />
      </View>
      <Drawing
        svg={EARTH}
        size={size * unit}
        style={[styles.placed, scaled({ left: x - size / 2, top: y - size / 2 }, unit)]}
      />
      <Drawing svg={MOON} style={[styles.placed, scaled(moon, unit)]} />
    </>
  );
}

interface SlotBoardProps {
  round: RoundOf<'order'>;
  attempt: Attempt;
  unit: number;
}

/** The tower, the map or the podium that visitors land on as they are put in order. */
export function SlotBoard({ round, attempt, unit }: SlotBoardProps): ReactElement {
  const slots = slotsFor(round).map((slot) => scaled(slot, unit));
  const height = Math.max(
    ...slots.map((slot) => slot.top + slot.height),
    round.task === 'map' ? BOARD.height * unit : 0,
  );
  return (
    <View aria-hidden style={{ width: BOARD.width * unit, height }}>
      {round.task === 'map' && (
        <MapBackdrop hasCloseVisitor={round.cards.some(({ figure }) => figure === 0)} unit={unit} />
      )}
      {slots.map((slot, place) => {
        const visitor = round.cards[attempt.found[place] ?? -1]?.visitor;
        const side = Math.min(slot.width, slot.height) - 10 * unit;
        if (visitor) {
          const look = [styles.placed, styles.slot, slot, styles.filled, { backgroundColor: visitorColour(visitor) }];
          return (
            <Moving key={place} keyframes={POP_IN} ms={320} once style={look}>
              <VisitorFace visitor={visitor} size={side} />
            </Moving>
          );
        }
        const isNext = place === attempt.found.length;
        return (
          <View key={place} style={[styles.placed, styles.slot, slot, styles.empty, isNext && styles.next]}>
            {isNext ? (
              <Drawing svg={QUESTION_MARK} size={Math.min(side, 44 * unit)} />
            ) : (
              <AppText font="title" size={22 * unit} colour={COLOURS.starlight} maxScale={1}>
                {String(place + 1)}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    overflow: 'hidden',
    borderRadius: 20,
    borderWidth: OUTLINE,
    borderColor: COLOURS.ink,
    backgroundColor: COLOURS.skyTop,
  },
  placed: { position: 'absolute' },
  slot: { alignItems: 'center', justifyContent: 'center' },
  filled: { ...CHUNKY, borderBottomWidth: 5 },
  empty: { borderWidth: 2, borderStyle: 'dashed', borderColor: COLOURS.starlight, backgroundColor: COLOURS.skyTop },
  next: { borderWidth: OUTLINE, borderColor: COLOURS.gold },
});
