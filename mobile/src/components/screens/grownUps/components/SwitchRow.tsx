import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Squashy } from '@/components/common/Squashy';
import { COLOURS, GAP, OUTLINE, TOUCH } from '@/constants/theme';
import { useLargeText } from '@/hooks/useTextScale';
import { Caption } from './Section';

interface SwitchRowProps {
  testID: string;
  label: string;
  hint: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ testID, label, hint, isOn, onChange }: SwitchRowProps): ReactElement {
  const hasLargeText = useLargeText();
  return (
    <Squashy
      testID={testID}
      role="switch"
      aria-checked={isOn}
      label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!isOn)}
      style={hasLargeText ? styles.stacked : styles.row}
    >
      <View style={!hasLargeText && styles.words}>
        <AppText>{label}</AppText>
        <Caption>{hint}</Caption>
      </View>
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.knob} />
        {isOn && <Icon name="check" size={22} />}
      </View>
    </Squashy>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: GAP },
  stacked: { gap: GAP / 2 },
  words: { flex: 1 },
  track: {
    width: 66,
    height: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 3,
    borderRadius: 19,
    borderWidth: OUTLINE,
    borderColor: COLOURS.ink,
    backgroundColor: COLOURS.mist,
  },
  on: { flexDirection: 'row-reverse', backgroundColor: COLOURS.green },
  knob: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: COLOURS.ink,
    backgroundColor: COLOURS.white,
  },
});
