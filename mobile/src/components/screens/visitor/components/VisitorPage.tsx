import { childName, type Visitor } from '@space-visitors/domain';
import { visitorColour } from '@space-visitors/stories/heroes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '@/components/common/BackButton';
import { LivelyHero } from '@/components/common/LivelyHero';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { SpeakerButton } from '@/components/common/SpeakerButton';
import { COLOURS, GAP, OUTLINE } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLanguage } from '@/store/language';
import { visitorWords } from '../visitorWords';
import { GrownUpButton } from './GrownUpButton';
import { VisitorActions } from './VisitorActions';
import { VisitorFacts } from './VisitorFacts';

export function VisitorPage({ visitor, isOnRadar }: { visitor: Visitor; isOnRadar: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { height, isWide, isTablet, isShort, isSideways } = useScreenShape();
  const name = childName(visitor, language);
  const words = visitorWords(t, language, visitor, isOnRadar);
  const heroSize = Math.round(height * (isWide ? 0.46 : isTablet ? 0.3 : 0.205));
  const halo = { width: heroSize * 0.94, height: heroSize * 0.94, borderColor: visitorColour(visitor) };
  // On a short screen the buttons come before the facts, so that a child need not scroll to find Read.
  const actionsFirst = isShort || isWide;

  return (
    <>
      <ScreenHeader
        title={name}
        titleTestID="visitor-name"
        left={<BackButton />}
        right={<SpeakerButton text={[name, ...Object.values(words)].join('\n')} />}
      />
      <ScrollingColumn
        centred={isTablet}
        maxWidth={isWide ? 1040 : isTablet ? 640 : undefined}
        style={[isWide && styles.sideBySide, isSideways && styles.fromTheTop]}
      >
        <View style={[styles.part, isWide && { flex: isSideways ? 3 : 2 }]}>
          <View style={styles.stage}>
            <View style={[styles.halo, halo]} />
            <LivelyHero animal={visitor.animal} size={heroSize} />
          </View>
          {actionsFirst && <VisitorActions visitor={visitor} />}
        </View>
        <View style={[styles.part, isWide && styles.widePart]}>
          <VisitorFacts visitor={visitor} words={words} />
          {!actionsFirst && <VisitorActions visitor={visitor} />}
          <GrownUpButton visitorId={visitor.id} />
        </View>
      </ScrollingColumn>
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 3 * GAP },
  fromTheTop: { alignItems: 'flex-start', gap: GAP },
  part: { gap: GAP },
  widePart: { flex: 3 },
  stage: { alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', borderRadius: 999, borderWidth: OUTLINE, backgroundColor: COLOURS.header },
});
