import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/hooks/navigation';
import { RoundButton } from './RoundButton';

interface BackButtonProps {
  /** `close` is for a screen on which the arrow already means the page before. */
  icon?: 'back' | 'close';
  onPress?: () => void;
}

export function BackButton({ icon = 'back', onPress = goBack }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  return <RoundButton testID="back" icon={icon} label={t('common.back')} onPress={onPress} />;
}
