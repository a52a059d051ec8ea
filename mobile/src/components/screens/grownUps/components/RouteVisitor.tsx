import type { Visitor } from '@space-visitors/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NightSky } from '@/components/common/NightSky';
import { WayBack } from '@/components/common/WayBack';
import { useVisitor } from '@/hooks/useVisitor';
import { useTranslate } from '@/store/language';

/** Finds the visitor that the route names. */
export function RouteVisitor({ children }: { children: (visitor: Visitor) => ReactElement }): ReactElement {
  const t = useTranslate();
  const lookup = useVisitor(useLocalSearchParams<{ id: string }>().id);
  if (lookup.status === 'found') return children(lookup.visitor);
  return lookup.status === 'looking' ? <NightSky /> : <WayBack title={t('lost.visitor')} />;
}
