import { inkedSvg, line } from '@space-visitors/stories/svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { COLOURS } from '@/constants/theme';
import { formatNumber } from '@/i18n/numbers';
import { useLanguage } from '@/store/language';
import { StageText } from './StageText';

const TIMES = inkedSvg(20, 20, line('M4 4l12 12M16 4L4 16', 5, COLOURS.gold));

interface TimesTagProps {
  count: number;
  svg: string;
  /** The picture's width over its height. */
  aspect: number;
  size: number;
}

/** A scene's answer without words: so many of the thing pictured. */
export function TimesTag({ count, svg, aspect, size }: TimesTagProps): ReactElement {
  const language = useLanguage();
  const height = (size * 1.5) / Math.sqrt(aspect);
  return (
    <View style={[styles.tag, { gap: size * 0.2 }]}>
      <StageText size={size} shadow>
        {formatNumber(count, language)}
      </StageText>
      <Drawing svg={TIMES} size={size * 0.55} />
      <Drawing svg={svg} style={{ width: height * aspect, height }} />
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center' },
});
