import { COLOURS, flat, linear, place, simpleFace, stroke, type FaceMood, type Placement } from '../../../kit';

/** Neptune's wind as Oona imagines it: a streaming cloud about 240 tall that blows to the right. */
export function gale({ mood = 'singing', ...at }: Placement & { mood?: FaceMood }): string {
  const body =
    'M-300-70Q-160-50-96-84a56 56 0 0 1 92-20a54 54 0 0 1 86 44a56 56 0 0 1 14 98a54 54 0 0 1-82 56a58 58 0 0 1-98-8Q-170 60-300 90Q-230 40-180 34Q-250 4-320 14Q-240-24-176-20Q-230-34-300-70Z';
  const parts = [
    flat.path(body, linear(['#B5CCFF', COLOURS.white], 0), { stroke: '#8FA9F0', width: 5 }),
    stroke('M-130-36q30 8 56-8M-140 40q34-6 58 12', '#A9BFF7', 5),
    simpleFace({ x: 10, y: -14, scale: 1.7, mood, look: [1, 0] }),
  ];
  return place(parts, at);
}
