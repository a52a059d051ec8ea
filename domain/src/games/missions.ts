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

export function isMissionId(id: unknown): id is MissionId {
  return MISSIONS.some((mission) => mission.id === id);
}
