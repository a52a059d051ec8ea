import { childName, isCloserThanMoon, type Visitor } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { PAPER } from '@/components/common/PaperCard';
import { Squashy } from '@/components/common/Squashy';
import { COLOURS, TOUCH } from '@/constants/theme';
import { onTwoLines } from '@/i18n/onTwoLines';
import { moonsText } from '@/i18n/phrases';
import { useLanguage, useTranslate } from '@/store/language';
import type { RadarDay } from '../useRadarDay';
import { useVisitorMarks } from '../useVisitorMarks';
import { MarkedVisitor } from './MarkedVisitor';

/** `tile` stacks the picture over the distance, `slim` is for short screens, and `named` for a tablet's list. */
export type ChipShape = 'tile' | 'slim' | 'named';

const PICTURE_SIZES: Record<ChipShape, number> = { tile: 52, slim: 44, named: 60 };

interface VisitorChipProps {
  visitor: Visitor;
  kind: RadarDay['kind'];
  shape: ChipShape;
  onPress: (visitor: Visitor) => void;
}

export function VisitorChip({ visitor, kind, shape, onPress }: VisitorChipProps): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const marks = useVisitorMarks(visitor, kind === 'today');
  const distance = moonsText(t, visitor.lunarDist);
  const size = PICTURE_SIZES[shape];
  return (
    <Squashy
      testID={`row-${visitor.id}`}
      label={marks.label}
      repeatable
      onPress={() => onPress(visitor)}
      style={[styles.chip, styles[shape], isCloserThanMoon(visitor.lunarDist) && styles.close, styles[kind]]}
    >
      <MarkedVisitor visitor={visitor} marks={marks} size={size} markSize={size * 0.38} />
      <View style={styles.words}>
        {shape === 'named' && (
          <AppText font="title" size={19} maxScale={1.3}>
            {childName(visitor, language)}
          </AppText>
        )}
        <AppText size={shape === 'named' ? 17 : 15} maxScale={1.3}>
          {shape === 'slim' ? onTwoLines(distance) : distance}
        </AppText>
      </View>
    </Squashy>
  );
}

const styles = StyleSheet.create({
  chip: { ...PAPER, borderRadius: 16, minHeight: TOUCH, alignItems: 'center', paddingHorizontal: 8 },
  tile: { minWidth: 92, paddingTop: 1, borderBottomWidth: 6 },
  slim: { flexDirection: 'row', gap: 8, borderBottomWidth: 5, paddingLeft: 4 },
  named: { flexDirection: 'row', gap: 12, paddingVertical: 4, paddingRight: 14 },
  close: { backgroundColor: COLOURS.gold },
  today: {},
  later: { backgroundColor: COLOURS.mist },
  awaited: { backgroundColor: COLOURS.mist, opacity: 0.6 },
  words: { flexShrink: 1 },
});
