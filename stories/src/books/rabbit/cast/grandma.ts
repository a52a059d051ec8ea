import { PINK, ROSE, WHITE, inked, line, mirrored, oval, patch, shape, tube } from '../../../svg';
import { place, type Placement } from '../../../kit';

const FUR = '#E2DCEB';

/** Kiko's grandma with her arms open, 250 tall, standing on the origin. */
export function grandma(placement: Placement): string {
  const side = [
    shape(oval(22, -6, 20, 9), FUR),
    tube('M24-94q26 2 40-22', 13, '#2FB8A6') + shape(oval(67, -121, 10), FUR, 3.5),
    shape('M6-178c-4-40 6-70 24-66s12 44-4 72z', FUR) + patch('M14-182q0-44 13-50q8 16-5 52z', PINK),
  ];
  const spectacle =
    shape(oval(18, -152, 14), WHITE, 3) + line('M11-150q7-9 14 0', 3) + patch(oval(30, -132, 6, 4), PINK);
  const figure = [
    mirrored(side.join('')),
    shape('M-26-108h52q24 50 24 94q-50 12-100 0q0-44 24-94z', '#2FB8A6'),
    shape('M-24-68h48l6 44q-30 8-60 0z', '#FFF6E6', 3),
    shape('M-34-110h68q2 22-34 40q-36-18-34-40z', '#FFD66E', 3.5),
    shape(oval(0, -147, 44, 38), FUR),
    shape('M-16-180c-8-14 6-20 11-13c4-10 20-6 17 3c12 0 10 14 0 13q-14 5-28-3z', WHITE, 3),
    mirrored(spectacle) + line('M-4-153h8M-10-127q10 12 20 0', 3) + patch(oval(0, -137, 5, 4), ROSE),
  ];
  return place(inked(figure.join('')), placement);
}
