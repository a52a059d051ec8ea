import { childName, isCloserThanMoon, type Visitor } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { PAPER } from '@/components/common/PaperCard';
import { Squashy } from '@/components/common/Squashy';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { COLOURS, TOUCH } from '@/constants/theme';
import { onTwoLines } from '@/i18n/onTwoLines';
import { moonsText } from '@/i18n/phrases';
import { useLanguage } from '@/store/language';
import { useVisitorMarks } from '../useVisitorMarks';

/** `tile` stacks the face over the distance, `slim` is for short screens, and `named` for a tablet's list. */
export type ChipShape = 'tile' | 'slim' | 'named';

const FACE_SIZES: Record<ChipShape, number> = { tile: 46, slim: 38, named: 58 };

interface VisitorChipProps {
  visitor: Visitor;
  shape: ChipShape;
  onGreet: (visitor: Visitor) => void;
}

export function VisitorChip({ visitor, shape, onGreet }: VisitorChipProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { label, ...marks } = useVisitorMarks(visitor);
  const distance = moonsText(t, visitor.lunarDist);
  return (
    <Squashy
      testID={`row-${visitor.id}`}
      label={label}
      repeatable
      onPress={() => onGreet(visitor)}
      // A browser makes no click of two fingers. A finger that scrolled is cancelled, and never comes up.
      onPointerUp={({ nativeEvent }) => nativeEvent.isPrimary === false && onGreet(visitor)}
      style={[styles.chip, styles[shape], isCloserThanMoon(visitor.lunarDist) && styles.close]}
    >
      <VisitorBadge visitor={visitor} size={FACE_SIZES[shape]} {...marks} />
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
  tile: { minWidth: 92, paddingTop: 4, paddingBottom: 2, gap: 1 },
  slim: { flexDirection: 'row', gap: 8, borderBottomWidth: 5 },
  named: { flexDirection: 'row', gap: 12, paddingVertical: 6, paddingRight: 14 },
  close: { backgroundColor: COLOURS.gold },
  words: { flexShrink: 1 },
});
