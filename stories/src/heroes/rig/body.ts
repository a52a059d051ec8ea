import type { PosedArm } from './limbs';
import type { Figure } from './types';

type Arms = readonly [leading: PosedArm, trailing: PosedArm];

/** A suited body in a pose, drawn from the neck. Its arms may be aimed elsewhere before it is drawn. */
export interface Body extends Pick<Figure, 'lean' | 'drop' | 'collar'> {
  nod: number;
  arms: Arms;
  draw: (arms: Arms) => Pick<Figure, 'behind' | 'leadingArm' | 'front'>;
}
