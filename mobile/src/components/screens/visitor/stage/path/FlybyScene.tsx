import { visitorColour } from '@space-visitors/stories/heroes';
import { flatSvg } from '@space-visitors/stories/svg';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { LivelyVisitor } from '@/components/common/LivelyVisitor';
import { EARTH } from '@/constants/art/space';
import { COLOURS } from '@/constants/theme';
import { moonsText } from '@/i18n/phrases';
import { useTranslate } from '@/store/language';
import { clamp, eased, lerp, sampled, type Cue } from '../cues';
import { Played } from '../Played';
import { ScenePicture, type SceneProps } from '../ScenePicture';
import { dots } from '../stageArt';
import { StageText } from '../StageText';

/** For a visitor whose orbit is not known: only its way past Earth, and how close that came. */
export function FlybyScene({ visitor, box, label }: SceneProps): ReactElement {
  const t = useTranslate();
  const { width, height } = box;
  const side = Math.min(width, height);
  const [figure, earth, textSize] = [side * 0.42, side * 0.24, clamp(side / 17, 12, 26)];
  const [middle, way, earthY] = [width / 2, height * 0.42, height * 0.96 - earth / 2];
  const gapTop = way + figure * 0.2;
  const gapBottom = earthY - earth / 2 - 5;
  const lines = flatSvg(width, height, [
    dots(`M0 ${way}H${width}`, 4, visitorColour(visitor)),
    dots(`M${middle} ${way + 10}V${gapBottom}`, 2.5, COLOURS.gold),
  ]);
  const glide = (from: number, to: number, fromMs: number): Cue[] =>
    sampled(fromMs, fromMs + 2000, 12, (share) => ({ x: lerp(from, to, eased(share)), y: way }));

  return (
    <ScenePicture label={label}>
      <Drawing svg={lines} style={StyleSheet.absoluteFill} />
      <Drawing
        svg={EARTH}
        size={earth}
        style={{ position: 'absolute', left: middle - earth / 2, top: earthY - earth / 2 }}
      />
      <StageText
        size={textSize}
        style={[styles.distance, { left: middle + 10, top: (gapTop + gapBottom) / 2 - textSize * 0.6 }]}
      >
        {moonsText(t, visitor.lunarDist)}
      </StageText>
      <Played
        cues={[...glide(-figure / 2, middle, 0), ...glide(middle, width * 0.8, 2900)]}
        width={figure}
        height={figure}
        anchor={[0.5, 0.82]}
      >
        <LivelyVisitor visitor={visitor} size={figure} />
      </Played>
    </ScenePicture>
  );
}

const styles = StyleSheet.create({
  distance: { position: 'absolute', right: 6, textAlign: 'left' },
});
