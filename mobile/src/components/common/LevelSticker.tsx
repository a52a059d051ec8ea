import type { ShieldLevel } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { lookOf } from '@/constants/levelLooks';
import { Sticker } from './Sticker';

export function LevelSticker({ level, size }: { level: ShieldLevel; size: number }): ReactElement {
  const { host, icon, colour } = lookOf(level);
  return <Sticker animal={host} icon={icon} colour={colour} size={size} />;
}
