import { isClockWrong } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { useSavedSky, useToday } from '@/store';
import { useTranslate } from '@/store/language';
import { Note } from './Section';

/** Shown for as long as the device keeps a date that the backend refused. */
export function ClockNote(): ReactElement | null {
  const t = useTranslate();
  const today = useToday();
  const isWrong = useSavedSky((kept) => isClockWrong(kept, today));
  return isWrong ? <Note testID="clock-note">{t('grownUps.wrongClock')}</Note> : null;
}
