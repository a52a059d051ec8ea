import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsShared } from '@/hooks/useIsShared';
import { ExplorerButton } from './ExplorerButton';
import { RoundButton } from './RoundButton';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SpeakerButton } from './SpeakerButton';

interface TabHeaderProps extends Omit<ScreenHeaderProps, 'left' | 'right'> {
  /** What Read to me says on arrival. */
  line?: string;
}

/** The header of each tab, with the gear that leads to the Parent Gate, and whose turn it is on a shared device. */
export function TabHeader({ line, ...props }: TabHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isShared = useIsShared();
  const gear = <RoundButton testID="gear" icon="gear" label={t('gate.title')} onPress={() => router.push('/gate')} />;
  return (
    <ScreenHeader
      {...props}
      left={isShared && <ExplorerButton />}
      right={
        <>
          {line && <SpeakerButton text={line} />}
          {gear}
        </>
      }
    />
  );
}
