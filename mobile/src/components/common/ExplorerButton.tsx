import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOUCH } from '@/constants/theme';
import { useExplorer } from '@/store';
import { ExplorerPicture } from './ExplorerPicture';
import { Squashy } from './Squashy';

/** Shows whose turn it is, and leads to the picker. */
export function ExplorerButton(): ReactElement {
  const { t } = useTranslation();
  const number = useExplorer((explorer) => explorer.number);
  return (
    <Squashy
      testID="switch-explorer"
      label={t('explorers.switch', { name: t(`explorers.names.${number}`) })}
      onPress={() => router.push('/explorers')}
    >
      <ExplorerPicture number={number} size={TOUCH} />
    </Squashy>
  );
}
