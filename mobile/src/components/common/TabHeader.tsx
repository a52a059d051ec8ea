import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from './RoundButton';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SpeakerButton } from './SpeakerButton';

interface TabHeaderProps extends Omit<ScreenHeaderProps, 'left' | 'right'> {
  /** What Read to me says on arrival. */
  line?: string;
}

/** The header of each tab, with the gear that leads to the Parent Gate. */
export function TabHeader({ line, ...props }: TabHeaderProps): ReactElement {
  const { t } = useTranslation();
  const gear = <RoundButton testID="gear" icon="gear" label={t('gate.title')} onPress={() => router.push('/gate')} />;
  return (
    <ScreenHeader
      {...props}
      right={
        <>
          {line && <SpeakerButton text={line} />}
          {gear}
        </>
      }
    />
  );
}
