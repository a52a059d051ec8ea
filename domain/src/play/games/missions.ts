import type { IsoDate } from '../../common/dates';
import { addToJournal, quotaOn, spendQuota, type Progress, type Stamp } from '../../explorer/progress';

export const MISSION_THEMES = ['size', 'distance', 'speed'] as const;
export type MissionTheme = (typeof MISSION_THEMES)[number];

const ORDERS = [1, 2, 3, 4] as const;
type MissionOrder = (typeof ORDERS)[number];

export type MissionId = `${MissionTheme}-${MissionOrder}`;

export interface Mission {
  id: MissionId;
  theme: MissionTheme;
  order: MissionOrder;
}

/** Theme by theme, each in the order that it is played. */
export const MISSIONS: readonly Mission[] = MISSION_THEMES.flatMap((theme) =>
  ORDERS.map((order): Mission => ({ id: `${theme}-${order}`, theme, order })),
);

/** `tomorrow` is next in its theme, but waits for the daily quota; `locked` waits for the mission before it. */
export type MissionState = 'done' | 'available' | 'tomorrow' | 'locked';

export function isMissionDone(progress: Progress, mission: Mission): boolean {
  return mission.id in progress.missionDoneAt;
}

export function missionState(progress: Progress, mission: Mission, date: IsoDate, plus: boolean): MissionState {
  if (isMissionDone(progress, mission)) return 'done';
  const next = MISSIONS.find((other) => other.theme === mission.theme && !isMissionDone(progress, other));
  if (next?.id !== mission.id) return 'locked';
  return plus || quotaOn(progress, date).missionsDone[mission.theme] === 0 ? 'available' : 'tomorrow';
}

/** The day and the plan that a mission was begun under. They hold to its end, though midnight passes or Plus ends. */
export interface MissionTerms {
  date: IsoDate;
  plus: boolean;
}

/** A new mission spends its theme's quota and adds its fact to the Journal. A replay changes nothing. */
export function finishMission(
  progress: Progress,
  mission: Mission,
  stamp: Stamp,
  { date, plus }: MissionTerms,
): Progress {
  if (missionState(progress, mission, date, plus) !== 'available') return progress;
  const { missionsDone } = quotaOn(progress, date);
  const done = { ...progress, missionDoneAt: { ...progress.missionDoneAt, [mission.id]: stamp.at } };
  const spent = spendQuota(done, date, {
    missionsDone: { ...missionsDone, [mission.theme]: missionsDone[mission.theme] + 1 },
  });
  return addToJournal(spent, { kind: 'fact', refId: mission.id }, stamp);
}
