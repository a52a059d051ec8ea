import type { IsoDate } from '@space-visitors/domain';
import { create } from 'zustand';
import { now } from '@/services/clock';

/** The date on the child's calendar, for drawing. A rule that spends something reads the clock itself. */
export const useToday = create<IsoDate>(() => now().date);

export function checkDate(): void {
  useToday.setState(now().date, true);
}
