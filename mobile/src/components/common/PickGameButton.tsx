import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '@/store/language';
import { ChunkyButton } from './ChunkyButton';

export function PickGameButton({ tone }: { tone?: 'white' }): ReactElement {
  const t = useTranslate();
  return (
    <ChunkyButton
      testID="pick-game"
      icon="shield"
      tone={tone}
      label={t('games.pickGame')}
      onPress={() => router.dismissTo('/play')}
    />
  );
}
