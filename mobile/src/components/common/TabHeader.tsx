import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsShared } from '@/hooks/useIsShared';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTranslate } from '@/store/language';
import { ExplorerButton } from './ExplorerButton';
import { RoundButton } from './RoundButton';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SpeakerButton } from './SpeakerButton';

export const HEADER_GAP = 6;
/** The least width on which three buttons leave room for an enlarged title. */
const ROOM_FOR_THREE = 360;

interface TabHeaderProps extends Omit<ScreenHeaderProps, 'left' | 'right'> {
  /** What Read to me says on arrival. */
  line?: string;
}

/** The header of each tab, with the gear that leads to the Parent Gate, and whose turn it is on a shared device. */
export function TabHeader({ line, style, ...props }: TabHeaderProps): ReactElement {
  const t = useTranslate();
  const isShared = useIsShared();
  const { width } = useScreenShape();
  const gear = <RoundButton testID="gear" icon="gear" label={t('gate.title')} onPress={() => router.push('/gate')} />;
  return (
    <ScreenHeader
      isTight={isShared && width < ROOM_FOR_THREE}
      {...props}
      style={[{ gap: HEADER_GAP }, style]}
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
