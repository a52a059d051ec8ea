import { shiftTime } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { RoundButton } from '@/components/common/RoundButton';
import { formatClockTime } from '@/i18n/dates';
import { announce } from '@/services/announce';
import { CAN_REMIND } from '@/services/reminders';
import { useSettings } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import { setReminderTime, switchReminder, useReminderTrouble } from '@/store/reminders';
import { Detail, Note, Section } from './Section';
import { SwitchRow } from './SwitchRow';

const STEPS = [
  { unit: 'hour', minutes: 60 },
  { unit: 'minutes', minutes: 5 },
] as const;

export function Reminders(): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const { reminderOn, reminderTime } = useSettings();
  const trouble = useReminderTrouble();

  function shift(minutes: number): void {
    const time = shiftTime(reminderTime, minutes);
    void setReminderTime(time);
    announce(formatClockTime(time, language));
  }

  return (
    <Section icon="moon" title={t('grownUps.reminders.title')}>
      <SwitchRow
        testID="reminder-switch"
        label={t('grownUps.reminders.daily')}
        hint={t(CAN_REMIND ? 'grownUps.reminders.hint' : 'grownUps.reminders.phoneOnly')}
        isOn={reminderOn}
        onChange={(isOn) => void switchReminder(isOn)}
      />
      {trouble && <Note testID="reminder-note">{t(`grownUps.reminders.${trouble}`)}</Note>}
      <Detail
        testID="reminder-time"
        label={t('grownUps.reminders.time')}
        value={formatClockTime(reminderTime, language)}
      />
      <View style={styles.steppers}>
        {STEPS.map(({ unit, minutes }) => (
          <View key={unit} style={styles.stepper}>
            <View style={styles.buttons}>
              {(['earlier', 'later'] as const).map((way) => (
                <RoundButton
                  key={way}
                  testID={`reminder-${unit}-${way}`}
                  icon={way === 'later' ? 'plus' : 'minus'}
                  label={t(`grownUps.reminders.${unit}.${way}`)}
                  repeatable
                  disabled={!CAN_REMIND}
                  onPress={() => shift(way === 'later' ? minutes : -minutes)}
                />
              ))}
            </View>
            <AppText size={15} centred>
              {t(`grownUps.reminders.${unit}.name`)}
            </AppText>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  steppers: { flexDirection: 'row' },
  stepper: { flex: 1, alignItems: 'center', gap: 2 },
  buttons: { flexDirection: 'row', gap: 8 },
});
