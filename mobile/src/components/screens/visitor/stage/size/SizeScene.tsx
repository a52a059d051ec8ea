import { countedLength, meanDiameter, UNIT_METRES } from '@space-visitors/domain';
import { FEET_LINE, visitorLayers, visitorRock } from '@space-visitors/stories/heroes';
import { flatSvg } from '@space-visitors/stories/svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { WavingFigure } from '@/components/common/WavingFigure';
import { COLOURS } from '@/constants/theme';
import type { BoxSize } from '@/hooks/useBoxSize';
import { useTranslate } from '@/store/language';
import { eased, fades, lerp, popsUp, sampled, shareOf } from '../cues';
import { BOTTOM_LEFT, FOOT, Played, TOP_LEFT } from '../Played';
import { ScenePicture, type SceneProps } from '../ScenePicture';
import { dots, STAGE_COLOUR } from '../stageArt';
import { StageText } from '../StageText';
import { TimesTag } from '../TimesTag';
import { pullBack } from './pullBack';
import { rowSvg } from './rowArt';
import { rowNumbers, sizeLayout, UNIT_HEIGHTS_M, type SizeLayout } from './sizeLayout';

const COUNTING_MS = 1800;
const SLOWEST_COUNT_MS = 320;
const POINTER = 7;

/** Dotted lines from the rock's two ends down to the row. */
function guidesSvg({ rock, row }: SizeLayout, { width, height }: BoxSize): string {
  const guide = (x: number): string => `M${x} ${rock.bottom - rock.height * 0.45}V${row.bottom}`;
  return flatSvg(width, height, dots(guide(rock.left) + guide(rock.left + rock.width), 2, COLOURS.starlight));
}

/** Opens on a child, and pulls back until the whole rock fits over a row that can be counted. */
export function SizeScene({ visitor, box, label }: SceneProps): ReactElement {
  const t = useTranslate();
  const length = countedLength(visitor);
  const layout = sizeLayout(meanDiameter(visitor), length, box);
  const { rock, row, figure, lens, textSize } = layout;
  const { endMs, rows, rock: rockCues, opening } = pullBack(length, layout, box);
  const numbers = rowNumbers(length.count, layout);
  const rowTop = row.bottom - layout.unitHeights[length.unit] * layout.dpPerMetre;
  const unitAspect = UNIT_METRES[length.unit] / UNIT_HEIGHTS_M[length.unit];
  const countMs = Math.min(SLOWEST_COUNT_MS, COUNTING_MS / numbers.length);

  // The animal is made up, and so is not to scale: it waves to the child, and then flies up to its rock.
  const closeUp = Math.max(figure, Math.min(box.width * 0.36, box.height * 0.5));
  const flight = sampled(opening.ms, endMs + 200, 16, (share) => ({
    x: lerp(box.width * 0.2, box.width / 2, eased(share)),
    y: lerp(box.height * 0.62, rock.bottom - rock.height * 0.95, eased(shareOf(share, 0, 0.7))),
    scale: lerp(1, figure / closeUp, eased(shareOf(share, 0, 0.7))),
  }));

  return (
    <ScenePicture label={label}>
      <Played cues={fades('in', 0, 0, endMs)} {...box} anchor={TOP_LEFT}>
        <Drawing svg={guidesSvg(layout, box)} style={StyleSheet.absoluteFill} />
      </Played>
      <Played cues={rockCues} width={rock.width} height={rock.height} anchor={BOTTOM_LEFT}>
        <Drawing svg={visitorRock(visitor, 1)} style={StyleSheet.absoluteFill} />
      </Played>
      {rows.map(({ unit, count, width, height, cues }, index) => (
        <Played key={index} cues={cues} width={width} height={height} anchor={BOTTOM_LEFT}>
          <Drawing svg={rowSvg(unit, count, width, height)} style={StyleSheet.absoluteFill} />
        </Played>
      ))}
      <Played
        cues={fades('out', opening.x, opening.bottom - opening.size - 2, opening.ms)}
        width={120}
        height={textSize * 2}
        anchor={FOOT}
      >
        <StageText size={textSize * 1.5}>{t('visitor.stage.you')}</StageText>
      </Played>
      {lens > 0 && (
        <Played cues={popsUp(row.left, rowTop - 1, endMs)} width={lens} height={lens + POINTER} anchor={FOOT}>
          <View style={[styles.lens, { width: lens, height: lens, borderRadius: lens / 2 }]}>
            <Drawing svg={rowSvg('children', 1, 1, 1)} size={lens * 0.72} />
          </View>
          <View style={styles.pointer} />
        </Played>
      )}
      <Played
        cues={popsUp(textSize * 0.8, textSize * 0.5, endMs + numbers.length * countMs)}
        width={box.width / 2}
        height={textSize * 2.4}
        anchor={TOP_LEFT}
        style={styles.answer}
      >
        <TimesTag
          count={length.count}
          svg={rowSvg(length.unit, 1, unitAspect * 30, 30)}
          aspect={unitAspect}
          size={textSize * 1.5}
        />
      </Played>
      {numbers.map((number, index) => {
        const size = number === length.count ? textSize * 1.35 : textSize;
        const x = row.left + (number - 0.5) * row.unitWidth;
        return (
          <Played
            key={number}
            cues={popsUp(x, row.bottom + textSize, endMs + index * countMs)}
            width={size * 3}
            height={size * 1.5}
          >
            <StageText size={size} colour={number === length.count ? COLOURS.gold : COLOURS.starlight}>
              {String(number)}
            </StageText>
          </Played>
        );
      })}
      <Played cues={flight} width={closeUp} height={closeUp} anchor={[0.5, FEET_LINE]}>
        <WavingFigure layers={visitorLayers(visitor)} size={closeUp} />
      </Played>
    </ScenePicture>
  );
}

const styles = StyleSheet.create({
  answer: { alignItems: 'flex-start' },
  lens: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: COLOURS.gold,
    backgroundColor: STAGE_COLOUR,
  },
  pointer: {
    borderLeftWidth: 5,
    borderRightWidth: 5,
    borderTopWidth: POINTER,
    borderColor: 'transparent',
    borderTopColor: COLOURS.gold,
  },
});
