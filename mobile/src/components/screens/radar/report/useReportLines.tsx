import {
  childName,
  isClockWrong,
  isMoonLitOnRight,
  moonAt,
  moonPhaseName,
  nickname,
  RECORD_KINDS,
  recordHolder,
  trueDateOf,
  type Visitor,
} from '@space-visitors/domain';
import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { Drawing } from '@/components/common/Drawing';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { recordText } from '@/i18n/phrases';
import { useSavedSky, useToday } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import { moonPhaseSvg } from './moonArt';

const THINNEST_DRAWN = 0.1;

export interface ReportLine {
  id: string;
  picture: (size: number) => ReactElement;
  heading: string;
  fact: string;
}

/** The day's record holders among those caught, and then tonight's Moon. A lone visitor has nobody to beat. */
export function useReportLines(caught: readonly Visitor[]): ReportLine[] {
  const t = useTranslate();
  const language = useLanguage();
  const today = useToday();
  const tonight = useSavedSky((kept) => (isClockWrong(kept, today) ? trueDateOf(kept, today) : today));
  // With no zone, a date and time is the device's own.
  const { phase, lit } = moonAt(new Date(`${tonight}T20:00:00`).getTime());

  const badge = (visitor: Visitor): ReportLine['picture'] =>
    function Badge(size) {
      return <VisitorBadge visitor={visitor} size={size} />;
    };

  const records =
    caught.length < 2
      ? caught.map((visitor) => ({
          id: 'visitor',
          picture: badge(visitor),
          heading: childName(visitor, language),
          fact: RECORD_KINDS.map((kind) => recordText(t, visitor, kind)).join('\n'),
        }))
      : RECORD_KINDS.map((kind) => {
          const holder = recordHolder(caught, kind)!;
          const heading = t(`report.${kind}`, { name: nickname(holder.id, language) });
          return { id: kind, picture: badge(holder), heading, fact: recordText(t, holder, kind) };
        });
  const name = moonPhaseName(phase);
  const moon = moonPhaseSvg(
    name === 'new' ? 0 : Math.max(lit, THINNEST_DRAWN),
    isMoonLitOnRight(phase, getLocales()[0].regionCode),
  );
  return [
    ...records,
    {
      id: 'moon',
      picture: (size) => <Drawing svg={moon} size={size * 0.86} style={{ margin: size * 0.07 }} />,
      heading: t('report.tonight'),
      fact: t(`report.moon.${name}`),
    },
  ];
}
