import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useNarrator } from '@/hooks/useNarrator';
import { RoundButton } from './RoundButton';

interface SpeakerButtonProps {
  text: string;
  /** Keeps reading each new text until it is switched off. */
  staysOn?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Absent where the device has no voice of its own for the language. */
export function SpeakerButton({ text, staysOn, style }: SpeakerButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { hasVoice, isOn, toggle } = useNarrator(text, staysOn);
  if (!hasVoice) return null;
  return (
    <RoundButton
      testID="speaker"
      icon={isOn ? 'stop' : 'speaker'}
      gold={isOn}
      label={t(isOn ? 'common.stopReading' : 'common.readToMe')}
      onPress={toggle}
      style={style}
    />
  );
}
