import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChunkyButton } from './ChunkyButton';

export function PickGameButton({ tone }: { tone?: 'white' }): ReactElement {
  const { t } = useTranslation();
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
