import { clockParts } from '@space-visitors/domain';
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

const REMINDER_ID = 'story-reminder';

export const CAN_REMIND: boolean = true;

export interface Reminder {
  /** `HH:mm` on the device's clock. */
  time: string;
  title: string;
  body: string;
  /** What Android's settings call these notifications. */
  channelName: string;
}

async function nameChannel(name: string): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(REMINDER_ID, { name, importance: AndroidImportance.DEFAULT });
  }
}

export async function askToRemind(channelName: string): Promise<boolean> {
  // Android shows no permission dialog until the app has a channel.
  await nameChannel(channelName);
  return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
}

export async function mayRemind(): Promise<boolean> {
  return (await getPermissionsAsync()).granted;
}

/** One call changes the schedule, so a failure leaves it as it was: a request replaces the one with its identifier. */
export async function setReminder(reminder: Reminder | null): Promise<void> {
  if (!reminder) return cancelAllScheduledNotificationsAsync();
  const { time, title, body, channelName } = reminder;
  await nameChannel(channelName);
  await scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { title, body },
    trigger: { type: SchedulableTriggerInputTypes.DAILY, channelId: REMINDER_ID, ...clockParts(time) },
  });
}
