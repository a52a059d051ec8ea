import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/art/icons';
import { CHUNKY, COLOURS, TOUCH } from '@/constants/theme';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';

interface RoundButtonProps extends Omit<TapProps, 'children'> {
  icon: IconName;
  gold?: boolean;
}

export function RoundButton({ icon, gold = false, style, ...tap }: RoundButtonProps): ReactElement {
  return (
    <Tap {...tap} style={[styles.button, gold && styles.gold, tap.disabled && styles.disabled, style]}>
      <Icon name={icon} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    ...CHUNKY,
    borderBottomWidth: 6,
    width: TOUCH,
    height: TOUCH + 2,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLOURS.paper,
  },
  gold: { backgroundColor: COLOURS.gold },
  disabled: { opacity: 0.4 },
});
