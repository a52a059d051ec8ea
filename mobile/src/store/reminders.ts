import { create } from 'zustand';
import { i18n } from '@/i18n';
import { createQueue } from '@/services/queue';
import { askToRemind, CAN_REMIND, mayRemind, setReminder } from '@/services/reminders';
import { stores, useSettings } from './index';

export type ReminderTrouble = 'denied' | 'needsPhone' | 'failed';

/** Why the reminder turned itself off. */
export const useReminderTrouble = create<ReminderTrouble | null>(() => null);

const inTurn = createQueue();

function revert(trouble: ReminderTrouble): void {
  useReminderTrouble.setState(CAN_REMIND ? trouble : 'needsPhone', true);
  void stores.changeSettings({ reminderOn: false });
}

async function schedule(): Promise<void> {
  if (useSettings.getState().reminderOn && !(await mayRemind())) revert('denied');
  const { reminderOn, reminderTime } = useSettings.getState();
  await setReminder(
    reminderOn
      ? {
          time: reminderTime,
          title: i18n.t('title.name'),
          body: i18n.t('grownUps.reminders.message'),
          channelName: i18n.t('grownUps.reminders.title'),
        }
      : null,
  );
}

function attempt(job: () => Promise<void>): Promise<void> {
  return inTurn(job).catch(() => {
    if (useSettings.getState().reminderOn) revert('failed');
  });
}

/** Makes the device's schedule match the settings and the language: one reminder, or none. */
export function syncReminder(): Promise<void> {
  return attempt(schedule);
}

export function switchReminder(isOn: boolean): Promise<void> {
  useReminderTrouble.setState(null, true);
  void stores.changeSettings({ reminderOn: isOn });
  return attempt(async () => {
    if (isOn && !(await stores.openOutside(() => askToRemind(i18n.t('grownUps.reminders.title'))))) revert('denied');
    await schedule();
  });
}

export function setReminderTime(reminderTime: string): Promise<void> {
  void stores.changeSettings({ reminderTime });
  return syncReminder();
}
