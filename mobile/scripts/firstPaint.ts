import { ANIMALS } from '@space-visitors/domain';
import { heroPortrait } from '@space-visitors/stories/heroes';
import { HORIZON } from '../src/components/screens/title/horizon';
import { TITLE_SCENES, type TitleScene } from '../src/components/screens/title/titleLayout';
import { COLOURS } from '../src/constants/theme';

function placement({ unit: [ofWidth, ofHeight], earth, heroes }: TitleScene): string {
  const spots = ANIMALS.map((animal) => {
    const [x, y, side] = heroes[animal];
    const width = `min(${side * ofWidth * 100}vw,${side * ofHeight * 100}vh)`;
    return `#splash .${animal}{left:${x * 100}%;top:${y * 100}%;width:${width};translate:-50% -50%}`;
  });
  return `#splash .earth{left:50%;top:${earth.top * 100}%;width:${earth.width * 100}%;translate:-50% 0}${spots.join('')}`;
}

/** The Title's picture as plain markup, which a browser paints before any script arrives. */
export function firstPaint(): string {
  const style =
    `#splash{position:fixed;inset:0;overflow:hidden;background:linear-gradient(${COLOURS.skyTop},${COLOURS.skyBottom})}` +
    `#splash div{position:absolute}${placement(TITLE_SCENES.wide)}@media(orientation:portrait){${placement(TITLE_SCENES.tall)}}`;
  const heroes = ANIMALS.map((animal) => `<div class="${animal}">${heroPortrait(animal, { pose: 'wave' })}</div>`);
  return `<div id="splash" aria-hidden="true"><style>${style}</style><div class="earth">${HORIZON}</div>${heroes.join('')}</div>`;
}
