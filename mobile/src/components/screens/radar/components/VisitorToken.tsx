import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { Moving } from '@/components/common/Moving';
import { SNORE } from '@/constants/keyframes';
import type { Token } from '../layout/radarLayout';
import { MOST_ZOOM } from '../layout/radarView';
import { SNORES } from '../radarArt';
import type { RadarDay } from '../useRadarDay';
import type { RadarMotion } from '../useRadarMotion';
import { useVisitorMarks } from '../useVisitorMarks';
import { MarkedVisitor } from './MarkedVisitor';
import { Orbiting } from './Orbiting';

interface VisitorTokenProps {
  token: Token;
  kind: RadarDay['kind'];
  motion: RadarMotion;
  /** Whether its snores rise and fall. */
  isLively: boolean;
}

/** The Radar's own tap gesture catches it. The visitor row has the buttons for keyboards and screen readers. */
export function VisitorToken({ token, kind, motion, isLively }: VisitorTokenProps): ReactElement {
  const { visitor } = token;
  const marks = useVisitorMarks(visitor, kind === 'today');
  const markSize = token.size * 0.32 * MOST_ZOOM;
  const snores = { svg: SNORES, size: markSize * 0.85 };
  return (
    <Orbiting
      testID={`visitor-${visitor.id}`}
      accessible
      role="img"
      aria-label={marks.label}
      name={visitor.id}
      rider={token}
      motion={motion}
      style={kind === 'awaited' && styles.faded}
    >
      {!marks.isAwake &&
        (isLively ? (
          <Moving keyframes={SNORE} ms={3200} phase={token.radius % 1} style={styles.snores}>
            <Drawing {...snores} />
          </Moving>
        ) : (
          <Drawing {...snores} style={styles.snores} />
        ))}
      <MarkedVisitor
        visitor={visitor}
        marks={marks}
        size={token.artSize * MOST_ZOOM}
        markSize={markSize}
        tickTestID={`greeted-${visitor.id}`}
      />
    </Orbiting>
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.3 },
  snores: { position: 'absolute', top: '4%', right: '-5%', pointerEvents: 'none' },
});
