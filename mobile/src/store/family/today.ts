import type { IsoDate } from '@space-visitors/domain';
import { create } from 'zustand';
import type { Device } from '../device';
import type { Store } from '../save/record';

export interface TodayStore {
  /** The date on the child's calendar, for drawing. A rule that spends something reads the clock itself. */
  useToday: Store<IsoDate>;
  checkDate: () => void;
}

export function createToday({ clock }: Device): TodayStore {
  const useToday = create<IsoDate>(() => clock.now().date);
  return { useToday, checkDate: () => useToday.setState(clock.now().date, true) };
}
