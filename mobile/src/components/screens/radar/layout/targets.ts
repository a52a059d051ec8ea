import type { Visitor } from '@space-visitors/domain';
import type { RadarLayout } from './radarLayout';
import type { Rider } from './radarView';

export type Body = 'earth' | 'moon' | 'sun';

/** Something that answers a tap. Its size is how far the tap may stray. */
export type Target = Rider & ({ body: Body } | { visitor: Visitor });

/** Earth and the Moon reach well past their pictures, so that a near miss catches nobody. A visitor reaches to its marks. */
export function targetsOf({ tokens, earth, moon, sun }: RadarLayout): Target[] {
  return [
    ...tokens.map(({ radius, angle, size, visitor }) => ({ radius, angle, size: size * 1.2, visitor })),
    { ...earth, size: earth.size * 1.5, body: 'earth' },
    { ...moon, size: moon.size * 2.2, body: 'moon' },
    ...(sun ? [{ ...sun, body: 'sun' as const }] : []),
  ];
}
