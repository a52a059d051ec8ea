import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PAPER } from '@/components/common/PaperCard';
import { Squashy } from '@/components/common/Squashy';
import { COLOURS } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTranslate } from '@/store/language';

interface KeypadProps {
  isEmpty: boolean;
  onDigit: (digit: string) => void;
  onErase: () => void;
  onSubmit: () => void;
}

export function Keypad({ isEmpty, onDigit, onErase, onSubmit }: KeypadProps): ReactElement {
  const t = useTranslate();
  const key = [styles.key, { minHeight: useScreenShape().isTablet ? 88 : 66 }];
  const digitKey = (digit: string): ReactElement => (
    <Squashy
      key={digit}
      testID={`gate-key-${digit}`}
      label={digit}
      repeatable
      onPress={() => onDigit(digit)}
      style={key}
    >
      <AppText font="title" size={30} maxScale={1.3}>
        {digit}
      </AppText>
    </Squashy>
  );

  return (
    <View style={styles.keypad}>
      {[...'123456789'].map(digitKey)}
      <Squashy
        testID="gate-erase"
        label={t('gate.erase')}
        repeatable
        disabled={isEmpty}
        onPress={onErase}
        style={[key, styles.erase, isEmpty && styles.disabled]}
      >
        <Icon name="erase" size={36} />
      </Squashy>
      {digitKey('0')}
      <Squashy
        testID="gate-submit"
        label={t('gate.submit')}
        disabled={isEmpty}
        onPress={onSubmit}
        style={[key, styles.submit, isEmpty && styles.disabled]}
      >
        <Icon name="check" size={36} />
      </Squashy>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  key: { ...PAPER, flexGrow: 1, flexBasis: '30%', alignItems: 'center', justifyContent: 'center' },
  erase: { backgroundColor: COLOURS.mist },
  submit: { backgroundColor: COLOURS.green },
  disabled: { opacity: 0.55 },
});
