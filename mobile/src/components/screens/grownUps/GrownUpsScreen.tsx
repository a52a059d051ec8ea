import type { ReactElement } from 'react';
import { useTranslate } from '@/store/language';
import { About } from './components/About';
import { ClockNote } from './components/ClockNote';
import { Backups } from './components/Backups';
import { Comfort } from './components/Comfort';
import { DownloadedChapters } from './components/DownloadedChapters';
import { Explorers } from './components/Explorers';
import { GrownUpPage } from './components/GrownUpPage';
import { Languages } from './components/Languages';
import { LatelyRead } from './components/LatelyRead';
import { PackForTrip } from './components/PackForTrip';
import { ReadingHelp } from './components/ReadingHelp';
import { Reminders } from './components/Reminders';
import { Subscription } from './components/Subscription';

export function GrownUpsScreen(): ReactElement {
  const t = useTranslate();
  return (
    <GrownUpPage
      testID="grown-ups-screen"
      title={t('grownUps.title')}
      first={
        <>
          <ClockNote />
          <Languages />
          <Comfort />
          <ReadingHelp />
          <Reminders />
          <Explorers />
          <LatelyRead />
        </>
      }
      second={
        <>
          <Subscription />
          <PackForTrip />
          <DownloadedChapters />
          <Backups />
          <About />
        </>
      }
    />
  );
}
