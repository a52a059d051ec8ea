import { accentIndex, type Visitor } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCENTS } from '@/constants/theme';
import { HeroFace } from './HeroFace';
import { Icon } from './Icon';

export function accentOf(visitor: Visitor): string {
  return ACCENTS[accentIndex(visitor.id, ACCENTS.length)]!;
}

interface VisitorBadgeProps {
  visitor: Visitor;
  size: number;
  isStarred?: boolean;
  hasStory?: boolean;
  markSize?: number;
}

/** A visitor's face on a halo of its own colour, with a star if it is followed and a book if it has a story. */
export function VisitorBadge({
  visitor,
  size,
  isStarred,
  hasStory,
  markSize = size * 0.42,
}: VisitorBadgeProps): ReactElement {
  const accent = accentOf(visitor);
  const halo = {
    borderRadius: size / 2,
    borderWidth: size * 0.035,
    borderColor: accent,
    backgroundColor: `${accent}40`,
  };
  const out = -markSize * 0.22;
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, halo]} />
      <HeroFace animal={visitor.animal} size={size} />
      {isStarred && <Icon name="star" size={markSize} style={{ position: 'absolute', top: out, right: out }} />}
      {hasStory && <Icon name="book" size={markSize} style={{ position: 'absolute', bottom: out, right: out }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
