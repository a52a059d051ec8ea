import type { ReactElement } from 'react';
import { goBack } from '@/hooks/navigation';
import { useTranslate } from '@/store/language';
import { RoundButton } from './RoundButton';

interface BackButtonProps {
  /** `close` is for a screen on which the arrow already means the page before. */
  icon?: 'back' | 'close';
  onPress?: () => void;
}

export function BackButton({ icon = 'back', onPress = goBack }: BackButtonProps): ReactElement {
  const t = useTranslate();
  return <RoundButton testID="back" icon={icon} label={t('common.back')} onPress={onPress} />;
}
