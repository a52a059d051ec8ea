import type { Visitor } from '@space-visitors/domain';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Covered } from '@/components/common/Covered';
import { NightSky } from '@/components/common/NightSky';
import { useBoxSize } from '@/hooks/useBoxSize';
import { useScreenShape } from '@/hooks/useScreenShape';
import { greet } from '@/store/catching';
import { useSettings } from '@/store/settings';
import { useSky } from '@/store/sky';
import { claimTap, pauseTaps } from '@/store/tapPause';
import { ComingLine } from './components/ComingLine';
import { FirstRunGuide } from './components/FirstRunGuide';
import { RadarHeader } from './components/RadarHeader';
import { RadarSky } from './components/RadarSky';
import { VisitorRow } from './components/VisitorRow';

const NOBODY: Visitor[] = [];
/** What the header, the who-is-coming line, the slim row and the tab bar take between them. */
const FURNITURE_HEIGHT = 236;

async function meet(visitor: Visitor): Promise<void> {
  if (!claimTap() || !(await greet(visitor))) return;
  // On a slow disk the first pause is over by now, and the Radar takes taps until the Visitor has covered it.
  pauseTaps();
  router.push(`/visitor/${visitor.id}`);
}

export function RadarScreen(): ReactElement {
  const sky = useSky();
  const isFocused = useIsFocused();
  const showsGuide = !useSettings((settings) => settings.guideSeen);
  const insets = useSafeAreaInsets();
  const { width, height, isWide } = useScreenShape();
  const [box, measure] = useBoxSize();
  const visitors = sky?.visitors ?? NOBODY;
  // The Radar keeps the screen's full width, so the line is the first thing to go.
  const hasRoomForLine = isWide || height - insets.top - insets.bottom >= Math.min(width, 480) + FURNITURE_HEIGHT;

  return (
    <NightSky testID="radar-screen">
      <Covered isCovered={showsGuide}>
        <RadarHeader sky={sky} />
        <View
          style={[styles.fill, isWide && styles.sideBySide, { paddingLeft: insets.left, paddingRight: insets.right }]}
        >
          <View style={styles.fill}>
            {sky && hasRoomForLine && <ComingLine sky={sky} />}
            <View testID="radar-box" style={styles.fill} onLayout={measure}>
              {box && <RadarSky visitors={visitors} box={box} isShowing={isFocused} onGreet={meet} />}
            </View>
          </View>
          <VisitorRow visitors={visitors} onGreet={meet} />
        </View>
      </Covered>
      {showsGuide && <FirstRunGuide />}
    </NightSky>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
