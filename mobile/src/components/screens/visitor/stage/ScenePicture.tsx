import type { Visitor } from '@space-visitors/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BoxSize } from '@/hooks/useBoxSize';

export interface SceneProps {
  visitor: Visitor;
  box: BoxSize;
  /** What the picture shows, for a screen reader. */
  label: string;
}

/** Fills the stage with a scene's pieces, which a screen reader meets as one picture. */
export function ScenePicture({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.fill}>
      <View aria-hidden style={styles.fill}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
