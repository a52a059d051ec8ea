import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { Covered } from '@/components/common/Covered';
import { NightSky } from '@/components/common/NightSky';
import { WayBack } from '@/components/common/WayBack';
import { useVisitor } from '@/hooks/useVisitor';
import { stores } from '@/store';
import { useTranslate } from '@/store/language';
import { CatchMoment } from './components/CatchMoment';
import { VisitorPage } from './components/VisitorPage';
import { useCatchNews } from './useCatchNews';

export function VisitorScreen(): ReactElement {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useVisitor(id);
  const news = useCatchNews(id, lookup.status === 'found' ? lookup.visitor.animal : undefined);
  const isCovered = news.card !== undefined;
  // The celebration does not wait for the page that it covers.
  const isPageDue = useDeferredValue(true, !isCovered);

  useEffect(() => stores.keepSky(), []);

  if (lookup.status === 'looking') return <NightSky />;
  if (lookup.status === 'unknown') return <WayBack title={t('lost.visitor')} />;
  const { visitor, isOnRadar } = lookup;
  return (
    <NightSky testID="visitor-screen">
      <Covered isCovered={isCovered} wholly>
        {isPageDue && (
          <VisitorPage
            visitor={visitor}
            isOnRadar={isOnRadar}
            isCovered={isCovered}
            special={news.hasNoCard ? news.special : undefined}
            isStoryTomorrow={news.hasNoCard && news.isTomorrow}
          />
        )}
      </Covered>
      {news.card && (
        <CatchMoment visitor={visitor} outcome={news.card} special={news.special} onClose={news.closeCard} />
      )}
    </NightSky>
  );
}
