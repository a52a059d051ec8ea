import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WayBack } from '@/components/common/WayBack';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return <WayBack title={t('lost.page')} />;
}
