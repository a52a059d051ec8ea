import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/art/icons';
import { CHUNKY, COLOURS, TOUCH } from '@/constants/theme';
import { Icon } from './Icon';
import { Squashy, type SquashyProps } from './Squashy';

interface RoundButtonProps extends Omit<SquashyProps, 'children'> {
  icon: IconName;
  gold?: boolean;
}

export function RoundButton({ icon, gold = false, style, ...tap }: RoundButtonProps): ReactElement {
  return (
    <Squashy {...tap} style={[styles.button, gold && styles.gold, tap.disabled && styles.disabled, style]}>
      <Icon name={icon} />
    </Squashy>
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
