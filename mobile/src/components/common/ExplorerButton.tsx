import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { TOUCH } from '@/constants/theme';
import { useExplorer } from '@/store';
import { useTranslate } from '@/store/language';
import { ExplorerPicture } from './ExplorerPicture';
import { Squashy } from './Squashy';

/** Shows whose turn it is, and leads to the picker. */
export function ExplorerButton(): ReactElement {
  const t = useTranslate();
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
