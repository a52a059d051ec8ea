import { isClockWrong } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedSky, useToday } from '@/store';
import { Note } from './Section';

/** Shown for as long as the device keeps a date that the backend refused. */
export function ClockNote(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const isWrong = useSavedSky((kept) => isClockWrong(kept, today));
  return isWrong ? <Note testID="clock-note">{t('grownUps.wrongClock')}</Note> : null;
}
