import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/art/icons';
import { CHUNKY, COLOURS, TOUCH } from '@/constants/theme';
import { useLargeText } from '@/hooks/useTextScale';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Squashy, type SquashyProps } from './Squashy';

const TONES = {
  green: { face: COLOURS.green, lip: COLOURS.greenLip, text: COLOURS.white },
  white: { face: COLOURS.white, lip: COLOURS.mist, text: COLOURS.ink },
  gold: { face: COLOURS.gold, lip: '#E8B341', text: COLOURS.ink },
};

interface ChunkyButtonProps extends Omit<SquashyProps, 'children'> {
  icon: IconName;
  /** Green for the main choice, white for the second, gold for one that is switched on. */
  tone?: keyof typeof TONES;
  textSize?: number;
}

export function ChunkyButton({ icon, tone = 'green', textSize = 22, style, ...tap }: ChunkyButtonProps): ReactElement {
  const { face, lip, text } = TONES[tone];
  const hasLargeText = useLargeText();
  return (
    <Squashy
      {...tap}
      style={[
        styles.button,
        hasLargeText && styles.wraps,
        { backgroundColor: face },
        tap.disabled && styles.disabled,
        style,
      ]}
    >
      <View style={styles.gloss} />
      <View style={[styles.lip, { backgroundColor: lip }]} />
      <Icon name={icon} size={textSize * 1.3} />
      <AppText font="button" size={textSize} colour={text} shadow={tone === 'green'} centred style={styles.label}>
        {tap.label}
      </AppText>
    </Squashy>
  );
}

const styles = StyleSheet.create({
  button: {
    ...CHUNKY,
    minHeight: TOUCH + 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingTop: 6,
    paddingBottom: 9,
    borderRadius: 20,
    overflow: 'hidden',
  },
  gloss: {
    position: 'absolute',
    top: 3,
    left: 12,
    right: 12,
    height: 5,
    borderRadius: 3,
    backgroundColor: '#FFFFFF40',
  },
  lip: { position: 'absolute', bottom: 0, left: 0, right: 0, height: 5 },
  wraps: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0, paddingTop: 9, paddingHorizontal: 6 },
  label: { maxWidth: '100%', flexShrink: 1 },
  disabled: { opacity: 0.55 },
});
