import type { ReactElement } from 'react';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import type { RadarLayout, Token } from '../radarLayout';
import { MOST_ZOOM } from '../radarView';
import type { RadarMotion } from '../useRadarMotion';
import { useVisitorMarks } from '../useVisitorMarks';
import { Orbiting } from './Orbiting';

interface VisitorTokenProps {
  token: Token;
  layout: RadarLayout;
  motion: RadarMotion;
}

/** The Radar's own tap gesture catches it. The visitor row has the buttons for keyboards and screen readers. */
export function VisitorToken({ token, layout: { side, tokenSize }, motion }: VisitorTokenProps): ReactElement {
  const { label, ...marks } = useVisitorMarks(token.visitor);
  return (
    <Orbiting
      testID={`visitor-${token.visitor.id}`}
      accessible
      role="img"
      aria-label={label}
      orbit={token}
      side={side}
      size={tokenSize}
      motion={motion}
    >
      <VisitorBadge
        visitor={token.visitor}
        size={token.artSize * MOST_ZOOM}
        markSize={tokenSize * 0.34 * MOST_ZOOM}
        {...marks}
      />
    </Orbiting>
  );
}
