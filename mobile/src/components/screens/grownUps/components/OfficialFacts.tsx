import { childName, YEAR_DAYS, type Visitor } from '@space-visitors/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { PaperCard } from '@/components/common/PaperCard';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { GAP } from '@/constants/theme';
import { formatDay, formatDayAndTime } from '@/i18n/dates';
import { openWebPage } from '@/services/browser';
import { stores } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import { GrownUpPage } from './GrownUpPage';
import { Caption, Detail, Note, Section } from './Section';
import { SizeKey } from './SizeKey';

export function OfficialFacts({ visitor }: { visitor: Visitor }): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const [linkFailed, setLinkFailed] = useState(false);
  const { periodDays, firstObservedOn } = visitor;
  const facts = {
    designation: visitor.designation,
    diameter: t('grownUps.facts.metres', { min: visitor.diameterMinM, max: visitor.diameterMaxM }),
    distance: t('grownUps.facts.km', { km: Math.round(visitor.missKm) }),
    lunar: visitor.lunarDist > 0 ? t('grownUps.facts.ld', { ld: visitor.lunarDist }) : t('grownUps.facts.underLd'),
    speed: t('grownUps.facts.kmh', { kmh: Math.round(visitor.speedKmh) }),
    approach: formatDayAndTime(visitor.approachAt, language),
    period:
      periodDays &&
      t('grownUps.facts.daysAndYears', {
        days: Math.round(periodDays),
        count: Math.round((periodDays / YEAR_DAYS) * 10) / 10,
      }),
    // Local noon, so that no time zone moves the day.
    firstObserved: firstObservedOn && formatDay(`${firstObservedOn}T12:00:00`, language),
    hazard: t(visitor.hazardous ? 'grownUps.facts.yes' : 'grownUps.facts.no'),
  };

  function openNasaPage(): void {
    setLinkFailed(false);
    stores.openOutside(() => openWebPage(visitor.infoUrl)).catch(() => setLinkFailed(true));
  }

  return (
    <GrownUpPage
      testID="facts-screen"
      title={t('grownUps.facts.title')}
      first={
        <PaperCard style={styles.card}>
          <View style={styles.visitor}>
            <VisitorBadge visitor={visitor} size={56} />
            <AppText role="heading" aria-level={2} font="title" size={22} maxScale={1.5} style={styles.name}>
              {childName(visitor, language)}
            </AppText>
          </View>
          {visitor.source === 'sample' && <Note testID="facts-practice">{t('grownUps.facts.practice')}</Note>}
          {(Object.keys(facts) as (keyof typeof facts)[]).map((fact) => {
            const value = facts[fact];
            return (
              value && <Detail key={fact} testID={`fact-${fact}`} label={t(`grownUps.facts.${fact}`)} value={value} />
            );
          })}
          <Caption>{t('grownUps.facts.hazardMeaning')}</Caption>
        </PaperCard>
      }
      second={
        <>
          <ChunkyButton
            testID="to-postcard"
            icon="mail"
            textSize={20}
            label={t('grownUps.postcard.make')}
            onPress={() => router.push(`/grown-ups/postcard/${visitor.id}`)}
          />
          <ChunkyButton
            testID="nasa-link"
            icon="globe"
            tone="white"
            textSize={20}
            label={t('grownUps.facts.link')}
            onPress={openNasaPage}
          />
          {linkFailed && <Note testID="link-note">{t('grownUps.facts.linkFailed')}</Note>}
          <SizeKey />
          <Section testID="facts-measured" icon="telescope" title={t('grownUps.facts.measured')}>
            <Caption>{t('grownUps.facts.measuredNote')}</Caption>
          </Section>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  visitor: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  name: { flex: 1 },
});
