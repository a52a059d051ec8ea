import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/hooks/navigation';
import { RoundButton } from './RoundButton';

export function BackButton({ onPress = goBack }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  return <RoundButton testID="back" icon="back" label={t('common.back')} onPress={onPress} />;
}
