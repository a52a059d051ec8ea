import type { Settings } from '@space-visitors/domain';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { i18n } from '@/i18n';
import { createQueue } from '@/services/queue';
import { askToRemind, CAN_REMIND, mayRemind, setReminder } from '@/services/reminders';
import { stores, useSettings } from './index';

type ReminderChoice = Pick<Settings, 'reminderOn' | 'reminderTime'>;
export type ReminderTrouble = 'denied' | 'needsPhone' | 'failed';

/** Why the switch or the time went back. */
export const useReminderTrouble = create<ReminderTrouble | null>(() => null);

const inTurn = createQueue();

/** What the device last accepted. A change that it refuses leaves this scheduled, so the settings go back to it. */
let scheduled: ReminderChoice | undefined;

function chosen(): ReminderChoice {
  const { reminderOn, reminderTime } = useSettings.getState();
  return { reminderOn, reminderTime };
}

function revert(trouble: ReminderTrouble, to: Partial<ReminderChoice> = { reminderOn: false }): void {
  useReminderTrouble.setState(CAN_REMIND ? trouble : 'needsPhone', true);
  void stores.changeSettings(to);
}

async function schedule(): Promise<void> {
  if (chosen().reminderOn && !(await mayRemind())) revert('denied');
  const choice = chosen();
  await setReminder(
    choice.reminderOn
      ? {
          time: choice.reminderTime,
          title: i18n.t('title.name'),
          body: i18n.t('grownUps.reminders.message'),
          channelName: i18n.t('grownUps.reminders.title'),
        }
      : null,
  );
  scheduled = choice;
}

function attempt(job: () => Promise<void>): Promise<void> {
  // The first call is the launch's, when the settings are as the last run left them.
  scheduled ??= chosen();
  return inTurn(job).catch(() => {
    if (!shallow(chosen(), scheduled)) revert('failed', scheduled);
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
