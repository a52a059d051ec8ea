import { watchForeground } from '@/services/foreground';
import { watchConnection } from '@/services/network';
import { checkEntitlement, useLastCheckFailed } from './entitlement';
import { notePassForeground } from './gate';
import { useLanguage } from './language';
import { syncReminder } from './reminders';

/** Keeps the plan, the reminder and the gate's pass in step with the device. Gives the way to stop. */
export function watchGrownUpChoices(): () => void {
  void Promise.allSettled([checkEntitlement(), syncReminder()]);
  const stoppers = [
    useLanguage.subscribe(() => void syncReminder()),
    watchConnection((isOnline) => isOnline && useLastCheckFailed.getState() && void checkEntitlement()),
    watchForeground((isInForeground) => {
      notePassForeground(isInForeground);
      if (isInForeground) void Promise.allSettled([checkEntitlement(), syncReminder()]);
    }),
  ];
  return () => stoppers.forEach((stop) => stop());
}
