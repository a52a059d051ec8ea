import type { ReactElement } from 'react';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { useTranslate } from '@/store/language';
import type { RadarDay } from '../useRadarDay';
import { DayTicks } from './DayTicks';

interface DayButtonProps {
  day: RadarDay;
  onTicks: () => void;
  onBack: () => void;
}

/** The day's ticks, or in their place the way back from a later day. */
export function DayButton({ day, onTicks, onBack }: DayButtonProps): ReactElement | null {
  const t = useTranslate();
  if (day.kind === 'later')
    return <ChunkyButton testID="back-to-today" icon="radar" label={t('week.now')} onPress={onBack} />;
  return day.kind === 'today' ? <DayTicks visitors={day.visitors} onPress={onTicks} /> : null;
}
