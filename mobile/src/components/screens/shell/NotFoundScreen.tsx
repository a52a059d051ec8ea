import type { ReactElement } from 'react';
import { WayBack } from '@/components/common/WayBack';
import { useTranslate } from '@/store/language';

export function NotFoundScreen(): ReactElement {
  const t = useTranslate();
  return <WayBack title={t('lost.page')} />;
}
