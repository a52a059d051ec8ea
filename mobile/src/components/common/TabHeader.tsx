import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from './RoundButton';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The header of each tab, with the gear that leads to the Parent Gate. */
export function TabHeader(props: Omit<ScreenHeaderProps, 'left' | 'right'>): ReactElement {
  const { t } = useTranslation();
  const gear = <RoundButton testID="gear" icon="gear" label={t('gate.title')} onPress={() => router.push('/gate')} />;
  return <ScreenHeader {...props} right={gear} />;
}
