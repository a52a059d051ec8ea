import type { Visitor } from '@space-visitors/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Drawing } from '@/components/common/Drawing';
import { Icon } from '@/components/common/Icon';
import { PaperCard } from '@/components/common/PaperCard';
import { CAR } from '@/constants/art/space';
import { COLOURS, GAP } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLargeText } from '@/hooks/useTextScale';
import type { VisitorWords } from '../visitorWords';
import { DistancePicture, SizePicture } from './FactPictures';

const PICTURE_WIDTH = 116;

function FactCard({
  picture,
  unit,
  children,
}: {
  picture: ReactNode;
  unit: number;
  children: ReactNode;
}): ReactElement {
  const hasLargeText = useLargeText();
  return (
    <PaperCard style={styles.card}>
      <View style={{ width: PICTURE_WIDTH * unit }}>{picture}</View>
      <View style={hasLargeText ? styles.wordsUnder : styles.words}>{children}</View>
    </PaperCard>
  );
}

export function VisitorFacts({ visitor, words }: { visitor: Visitor; words: VisitorWords }): ReactElement {
  const { t } = useTranslation();
  const unit = useScreenShape().isTablet ? 1.4 : 1;
  const [plain, bold] = [Math.round(16 * unit), Math.round(19 * unit)];
  return (
    <View style={styles.facts}>
      <FactCard unit={unit} picture={<SizePicture animal={visitor.animal} unit={unit} />}>
        <AppText testID="visitor-size" size={plain}>
          {words.size}
        </AppText>
      </FactCard>
      <FactCard unit={unit} picture={<DistancePicture visitor={visitor} unit={unit} />}>
        <AppText testID="visitor-distance" font="title" size={bold}>
          {words.distance}
        </AppText>
        <AppText size={Math.round(14 * unit)} colour={COLOURS.softInk}>
          {t('visitor.oneMoon')}
        </AppText>
      </FactCard>
      <FactCard unit={unit} picture={<Drawing svg={CAR} style={{ height: 46 * unit }} />}>
        <AppText testID="visitor-speed" font="title" size={bold}>
          {words.speed}
        </AppText>
      </FactCard>
      <PaperCard testID="visitor-facts" style={styles.gentle}>
        {(
          [
            ['globe', words.safeFact],
            ['rocket', words.ownFact],
          ] as const
        ).map(([icon, fact]) => (
          <View key={icon} style={styles.fact}>
            <Icon name={icon} size={26 * unit} />
            <AppText size={plain} style={styles.words}>
              {fact}
            </AppText>
          </View>
        ))}
      </PaperCard>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 8 },
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP, paddingVertical: 7 },
  words: { flex: 1, minWidth: 120 },
  wordsUnder: { width: '100%' },
  gentle: { paddingVertical: 9, gap: 5 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
