import { visitorRider, type Mood, type Someone } from '@space-visitors/stories/heroes';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BROWSER_LAYOUT } from '@/constants/browserLayout';
import { Drawing } from './Drawing';
import { Icon } from './Icon';
import { LateDrawing } from './LateDrawing';

interface VisitorBadgeProps {
  visitor: Someone;
  size: number;
  mood?: Mood;
  isStarred?: boolean;
  hasStory?: boolean;
  markSize?: number;
  /** For a long list: the picture comes a few frames after its place. */
  isLate?: boolean;
  /** Further marks, which place themselves. */
  children?: ReactNode;
}

/** A visitor riding its rock, with a star if it is followed and a book if it has a story. */
export function VisitorBadge({
  visitor,
  size,
  mood,
  isStarred,
  hasStory,
  markSize,
  isLate,
  children,
}: VisitorBadgeProps): ReactElement {
  // As a default value, this would make React Compiler skip the component, and each render would draw the visitor anew.
  const mark = markSize ?? size * 0.42;
  const hasMarks = isStarred || hasStory || children;
  const draw = (): string => visitorRider(visitor, mood);
  return (
    <View style={[styles.badge, isLate && !hasMarks && BROWSER_LAYOUT.merged, { width: size, height: size }]}>
      {isLate ? (
        <LateDrawing draw={draw} size={size} />
      ) : (
        <Drawing svg={draw()} size={size} style={BROWSER_LAYOUT.merged} />
      )}
      {isStarred && <Icon name="star" size={mark} style={{ position: 'absolute', top: 0, right: 0 }} />}
      {hasStory && <Icon name="book" size={mark} style={{ position: 'absolute', bottom: 0, right: 0 }} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
