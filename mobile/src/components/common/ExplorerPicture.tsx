import type { ExplorerNumber } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { explorerSvg } from '@/constants/art/explorers';
import { Drawing } from './Drawing';

export function ExplorerPicture({ number, size }: { number: ExplorerNumber; size: number }): ReactElement {
  return <Drawing svg={explorerSvg(number)} size={size} />;
}
