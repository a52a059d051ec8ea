import { ANIMALS } from '@space-visitors/domain';
import { heroPortrait } from '@space-visitors/stories/heroes';
import { HORIZON } from '../../src/components/screens/title/horizon';
import {
  START_BUTTON,
  TITLE_MARGIN,
  TITLE_SCENES,
  type TitleScene,
} from '../../src/components/screens/title/titleLayout';
import { iconSvg } from '../../src/constants/art/icons';
import { CHUNKY, COLOURS, TABLET } from '../../src/constants/theme';

function placement({ unit: [ofWidth, ofHeight], earth, heroes }: TitleScene): string {
  const spots = ANIMALS.map((animal) => {
    const [x, y, side] = heroes[animal];
    const width = `min(${side * ofWidth * 100}vw,${side * ofHeight * 100}vh)`;
    return `#splash .${animal}{left:${x * 100}%;top:${y * 100}%;width:${width};translate:-50% -50%}`;
  });
  return `#splash .earth{left:50%;top:${earth.top * 100}%;width:${earth.width * 100}%;translate:-50% 0}${spots.join('')}`;
}

function startSize({ minWidth, minHeight, textSize }: (typeof START_BUTTON)['phone']): string {
  return `#splash button{min-width:${minWidth}px;min-height:${minHeight}px;font-size:${textSize}px}`;
}

// It looks like the Title's own, which takes its place. Once it is tapped, its rocket shakes until the app is there.
const START_STYLE =
  `#splash button{position:absolute;left:50%;translate:-50% 0;bottom:calc(${TITLE_MARGIN * 100}% + env(safe-area-inset-bottom));` +
  'display:flex;align-items:center;justify-content:center;gap:8px;padding:6px 14px 9px;white-space:nowrap;cursor:pointer;' +
  `border:${CHUNKY.borderWidth}px solid ${COLOURS.ink};border-bottom-width:${CHUNKY.borderBottomWidth}px;border-radius:20px;` +
  `background:linear-gradient(0deg,${COLOURS.greenLip} 5px,${COLOURS.green} 0);color:${COLOURS.white};` +
  `text-shadow:0 .08em ${COLOURS.ink};font-family:early-start,sans-serif;-webkit-user-select:none;user-select:none}` +
  '#splash button[hidden]{display:none}#splash button svg{width:1.3em;height:1.3em}#splash.started button{scale:.96}' +
  '@keyframes lift-off{to{translate:4px -4px}}' +
  '@media(prefers-reduced-motion:no-preference){#splash.started button svg{animation:lift-off .3s ease-in-out infinite alternate}}' +
  `${startSize(START_BUTTON.phone)}@media(min-width:${TABLET}px) and (min-height:${TABLET}px){${startSize(START_BUTTON.tablet)}}`;

/** The Title's picture as plain markup, which a browser paints before any script arrives. */
export function firstPaint(): string {
  const style =
    `#splash{position:fixed;inset:0;overflow:hidden;background:linear-gradient(${COLOURS.skyTop},${COLOURS.skyBottom})}` +
    `#splash div{position:absolute}${placement(TITLE_SCENES.wide)}@media(orientation:portrait){${placement(TITLE_SCENES.tall)}}`;
  const heroes = ANIMALS.map((animal) => `<div class="${animal}">${heroPortrait(animal, { pose: 'wave' })}</div>`);
  const picture = `<section aria-hidden="true"><div class="earth">${HORIZON}</div>${heroes.join('')}</section>`;
  const start = `<button hidden data-testid="early-start">${iconSvg('rocket')}</button>`;
  return `<div id="splash"><style>${style}${START_STYLE}</style>${picture}${start}</div>`;
}
