import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Covered } from '@/components/common/Covered';
import { NightSky } from '@/components/common/NightSky';
import { WayBack } from '@/components/common/WayBack';
import { useVisitor } from '@/hooks/useVisitor';
import { explorer, stores, useCatch } from '@/store';
import { playSound } from '@/store/sounds';
import { CatchMoment } from './components/CatchMoment';
import { VisitorPage } from './components/VisitorPage';

export function VisitorScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useVisitor(id);
  const outcome = useCatch((caught) => (caught?.visitorId === id ? caught.outcome : undefined));
  const hasMoment = outcome !== undefined && outcome.kind !== 'book-complete';
  // The celebration does not wait for the page that it covers.
  const isPageDue = useDeferredValue(true, !hasMoment);

  useEffect(() => stores.keepSky(), []);
  useEffect(() => () => explorer().endCatch(), []);

  useEffect(() => {
    if (outcome?.kind === 'book-complete') playSound('hello');
  }, [outcome]);

  if (lookup.status === 'looking') return <NightSky />;
  if (lookup.status === 'unknown') return <WayBack title={t('lost.visitor')} />;
  return (
    <NightSky testID="visitor-screen">
      <Covered isCovered={hasMoment}>
        {isPageDue && <VisitorPage visitor={lookup.visitor} isOnRadar={lookup.isOnRadar} isCovered={hasMoment} />}
      </Covered>
      {hasMoment && <CatchMoment animal={lookup.visitor.animal} outcome={outcome} />}
    </NightSky>
  );
}
