import { scenePicture, type ChapterPackage } from '@space-visitors/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useBoxSize } from '@/hooks/useBoxSize';
import { useMotion } from '@/hooks/useMotion';
import { useHasHadTurn } from '@/hooks/useTurnsTaken';
import { Drawing } from '../Drawing';
import { ScenePlayer } from './ScenePlayer';

interface LivingPictureProps {
  page: Pick<ChapterPackage['pages'][number], 'picture' | 'scene'>;
  /** From when the page has slid into place until it is out of sight. */
  isOpen: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A page's picture, cropped to fill its box. Until it opens it is one flat drawing, which is cheap to slide. */
export function LivingPicture({ page: { picture, scene }, isOpen, style }: LivingPictureProps): ReactElement {
  const { isStill } = useMotion();
  const [box, onLayout] = useBoxSize();
  const [hasStarted, setHasStarted] = useState(false);
  const isPlaying = isOpen && !isStill && scene !== undefined && box !== null;
  if (hasStarted && !isPlaying) setHasStarted(false);
  // The page ahead gets its words in one frame and its picture in the next.
  const isDue = useHasHadTurn() || isOpen;
  const flat = scene && !isStill ? scenePicture(picture, scene, { since: 'opens', ms: 0 }) : picture;

  return (
    <View aria-hidden onLayout={onLayout} style={[styles.frame, style]}>
      {isDue && !hasStarted && <Drawing svg={flat} crop style={StyleSheet.absoluteFill} />}
      {isPlaying && (
        <ScenePlayer
          picture={picture}
          scene={scene}
          box={box}
          hasStarted={hasStarted}
          onDrawn={() => setHasStarted(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
