import type { IsoDate, Visitor } from '@space-visitors/domain';
import { visitorRider } from '@space-visitors/stories/heroes';
import { useIsFocused } from 'expo-router';
import { useDeferredValue, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Covered } from '@/components/common/Covered';
import { AsImages } from '@/components/common/drawingProps';
import { NightSky } from '@/components/common/NightSky';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useBoxSize } from '@/hooks/useBoxSize';
import { useScreenShape } from '@/hooks/useScreenShape';
import { visitText } from '@/i18n/phrases';
import { usePreferences } from '@/store';
import { useTranslate } from '@/store/language';
import { CatchFlight } from './components/CatchFlight';
import { FirstRunGuide } from './components/FirstRunGuide';
import { RadarHeader } from './components/RadarHeader';
import { RadarSky, type SkyControls } from './components/RadarSky';
import { BODY_PICTURES } from './components/SkyBody';
import { SkyFurniture } from './components/SkyFurniture';
import { StoryBringers } from './components/StoryBringers';
import { VisitorPanel } from './components/VisitorPanel';
import { arrange } from './layout/arrangement';
import type { Body } from './layout/targets';
import { DayReport } from './report/DayReport';
import { useDayReport } from './report/useDayReport';
import { useCatching } from './useCatching';
import { useHeaderRoom } from './useHeaderRoom';
import { useNote } from './useNote';
import { useRadarDay } from './useRadarDay';

export function RadarScreen(): ReactElement {
  const t = useTranslate();
  const isFocused = useIsFocused();
  const showsGuide = !usePreferences((preferences) => preferences.guideSeen);
  const insets = useSafeAreaInsets();
  const { listWidth } = useHeaderRoom();
  const { isWide, isTablet, isSideways } = useScreenShape();
  const [area, measure, measureAtOnce] = useBoxSize();
  const [day, lookAt] = useRadarDay();
  const [note, showNote] = useNote();
  const catchVisitor = useCatching();
  const report = useDayReport(day.sky?.visitors ?? day.visitors);
  // The report's scrim answers the tap. Shutting off all that lies under it restyles the whole Radar, so that follows.
  const isUnderReport = useDeferredValue(report.isOpen) && report.isOpen;
  const isCovered = showsGuide || isUnderReport;
  const sky = useRef<SkyControls>(null);
  const arrangement = area && arrange(area, { isWide, isTablet });
  // The visitors are drawn first, and what lies round them a moment later.
  const furnished = useDeferredValue(arrangement);
  const isWeekOpen = arrangement?.kind === 'folded' && day.isLookingAhead;

  function answerVisitor(visitor: Visitor): void {
    if (day.kind === 'today') return void catchVisitor(visitor, sky.current?.spotOf(visitor));
    sky.current?.wiggle(visitor.id);
    if (day.kind !== 'later' || !day.date) return;
    const text = visitText(t, { animal: visitor.animal, date: day.date }, day.today);
    showNote({ svg: visitorRider(visitor, 'asleep'), text });
  }
  const answerBody = (body: Body): void => showNote({ svg: BODY_PICTURES[body], text: t(`radar.${body}`) });
  function peek(date: IsoDate): void {
    showNote(null);
    lookAt(date === day.today ? null : date);
  }
  const endPeek = day.isLookingAhead ? () => peek(day.today) : undefined;
  useAndroidBack(report.isOpen ? report.close : endPeek);

  const header = <RadarHeader day={day} isCovered={isCovered} />;
  return (
    <StoryBringers>
      {/* A still sky leaves a slow device free to answer the touch. */}
      <NightSky testID="radar-screen" onTouchStart={() => sky.current?.rest()}>
        <AsImages value>
          <Covered isCovered={isCovered}>
            {!isSideways && header}
            <View style={[styles.fill, isWide && styles.sideBySide, { marginLeft: insets.left }]}>
              <View style={[StyleSheet.absoluteFill, isSideways && { top: insets.top }]}>
                {arrangement && (
                  <RadarSky
                    key={day.date}
                    ref={sky}
                    day={day}
                    frame={arrangement.sky}
                    isShowing={isFocused && !isUnderReport}
                    onVisitor={answerVisitor}
                    onBody={answerBody}
                  />
                )}
              </View>
              <View
                ref={measureAtOnce}
                testID="radar-box"
                style={[styles.area, isSideways && { marginTop: insets.top }]}
                onLayout={measure}
              >
                {furnished && (
                  <SkyFurniture
                    arrangement={furnished}
                    {...{ day, note, isWeekOpen }}
                    onToggleWeek={() => (isWeekOpen ? peek(day.today) : lookAt(day.today))}
                    onPeek={peek}
                    onTicks={report.open}
                    onZoomIn={() => sky.current?.zoomIn()}
                    onZoomOut={() => sky.current?.zoomOut()}
                  />
                )}
              </View>
              <View style={isWide && { width: listWidth + insets.right }}>
                {/* The header moves over the list, which leaves the Radar the whole height. */}
                {isSideways && header}
                <View style={[isWide && styles.fill, { marginRight: insets.right }]}>
                  <VisitorPanel
                    {...{ day, isWeekOpen }}
                    onVisitor={answerVisitor}
                    onPeek={peek}
                    onTicks={report.open}
                  />
                </View>
              </View>
            </View>
          </Covered>
        </AsImages>
        <CatchFlight />
        {report.isOpen && day.sky && <DayReport sky={day.sky} onClose={report.close} />}
        {showsGuide && <FirstRunGuide />}
      </NightSky>
    </StoryBringers>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  area: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  sideBySide: { flexDirection: 'row' },
});
