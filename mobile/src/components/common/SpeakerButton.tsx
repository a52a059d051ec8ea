import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useNarrator, type Narrator } from '@/hooks/useNarrator';
import { useTranslate } from '@/store/language';
import { RoundButton } from './RoundButton';

interface SpeakerProps {
  narrator: Narrator;
  style?: StyleProp<ViewStyle>;
}

/** Gold while Read to me is on, and absent where the device has no voice of its own for the language. */
export function Speaker({ narrator, style }: SpeakerProps): ReactElement | null {
  const t = useTranslate();
  const { hasVoice, isOn, isSpeaking, switchOn, switchOff } = narrator;
  if (!hasVoice) return null;
  return (
    <RoundButton
      testID="speaker"
      icon={isSpeaking ? 'stop' : 'speaker'}
      gold={isOn}
      label={t(isSpeaking ? 'common.stopReading' : 'common.readToMe')}
      onPress={isSpeaking ? switchOff : switchOn}
      style={style}
    />
  );
}

interface SpeakerButtonProps extends Pick<SpeakerProps, 'style'> {
  /** Undefined while a dialog covers it. */
  text: string | undefined;
  /** For one of many in a list, which must not all speak on arrival. */
  onlyWhenAsked?: boolean;
}

/** A screen's line and the button that says it. */
export function SpeakerButton({ text, onlyWhenAsked, style }: SpeakerButtonProps): ReactElement {
  return <Speaker narrator={useNarrator(text, onlyWhenAsked)} style={style} />;
}
