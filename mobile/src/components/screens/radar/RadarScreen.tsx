import type { Visitor } from '@space-visitors/domain';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Covered } from '@/components/common/Covered';
import { NightSky } from '@/components/common/NightSky';
import { GAP, LIST_WIDTH } from '@/constants/theme';
import { useBoxSize } from '@/hooks/useBoxSize';
import { useScreenShape } from '@/hooks/useScreenShape';
import { explorer, usePreferences, useSky } from '@/store';
import { claimTap, pauseTaps } from '@/store/tapPause';
import { ComingLine } from './components/ComingLine';
import { FirstRunGuide } from './components/FirstRunGuide';
import { RadarHeader } from './components/RadarHeader';
import { RadarSky } from './components/RadarSky';
import { StoryBringers } from './components/StoryBringers';
import { VisitorRow } from './components/VisitorRow';

const NOBODY: Visitor[] = [];
/** What the header, the who-is-coming line, the row and the tab bar take between them. */
const FURNITURE_HEIGHT = { short: 236, tall: 300 };

async function meet(visitor: Visitor): Promise<void> {
  if (!claimTap() || !(await explorer().catchVisitor(visitor))) return;
  // On a slow disk the first pause is over by now, and the Radar takes taps until the Visitor has covered it.
  pauseTaps();
  router.push(`/visitor/${visitor.id}`);
}

export function RadarScreen(): ReactElement {
  const sky = useSky();
  const isFocused = useIsFocused();
  const showsGuide = !usePreferences((preferences) => preferences.guideSeen);
  const insets = useSafeAreaInsets();
  const { width, height, isWide, isShort, isSideways } = useScreenShape();
  const [box, measure] = useBoxSize();
  const visitors = sky?.visitors ?? NOBODY;
  // The Radar keeps the screen's full width, so the line is the first thing to go.
  const spareHeight = height - insets.top - insets.bottom - FURNITURE_HEIGHT[isShort ? 'short' : 'tall'];
  const hasRoomForLine = isWide ? !isSideways : spareHeight >= Math.min(width, 480);
  const row = <VisitorRow visitors={visitors} onGreet={meet} />;

  return (
    <StoryBringers>
      <NightSky testID="radar-screen">
        <Covered isCovered={showsGuide}>
          {!isSideways && <RadarHeader sky={sky} />}
          <View
            style={[styles.fill, isWide && styles.sideBySide, { paddingLeft: insets.left, paddingRight: insets.right }]}
          >
            <View style={[styles.fill, isSideways && { marginTop: insets.top }]}>
              {sky && hasRoomForLine && <ComingLine sky={sky} />}
              <View testID="radar-box" style={styles.fill} onLayout={measure}>
                {box && <RadarSky visitors={visitors} box={box} isShowing={isFocused} onGreet={meet} />}
              </View>
            </View>
            {isSideways ? (
              // The header moves over the list, which leaves the Radar the whole height.
              <View style={{ width: LIST_WIDTH + insets.right, marginRight: -insets.right }}>
                <RadarHeader sky={sky} style={styles.headerOverList} />
                {row}
              </View>
            ) : (
              row
            )}
          </View>
        </Covered>
        {showsGuide && <FirstRunGuide />}
      </NightSky>
    </StoryBringers>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  headerOverList: { paddingLeft: GAP, borderBottomRightRadius: 0 },
});
