import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { renderAsync } from '@resvg/resvg-js';
import { heroFace, heroSilhouette } from '@space-visitors/stories/heroes';
import { EARTH } from '../src/constants/art/space';
import { flatSvg, twinkle } from '@space-visitors/stories/svg';
import { COLOURS } from '../src/constants/theme';

const SIDE = 1024;
const MIDDLE = SIDE / 2;

/** Another square document, centred on a point. */
function inset(svg: string, x: number, y: number, size: number): string {
  return `<g transform="translate(${x - size / 2} ${y - size / 2})">${svg.replace('<svg', `<svg width="${size}" height="${size}"`)}</g>`;
}

const ring = (radius: number, colour: string, opacity: number): string =>
  `<circle cx="${MIDDLE}" cy="${MIDDLE}" r="${radius}" fill="none" stroke="${colour}" stroke-width="16" opacity="${opacity}"/>`;

const NIGHT =
  `<radialGradient id="night"><stop stop-color="#7A58CC"/><stop offset="1" stop-color="${COLOURS.header}"/></radialGradient>` +
  `<rect width="${SIDE}" height="${SIDE}" fill="url(#night)"/>`;

const FOX_ON_THE_RADAR =
  ring(440, COLOURS.gold, 1) +
  `<path d="${twinkle(175, 800, 62)}${twinkle(868, 250, 46)}" fill="${COLOURS.paper}"/>` +
  inset(heroFace('fox'), MIDDLE, 490, 720) +
  inset(EARTH, 812, 812, 250);

/** Android crops an icon to any shape, and keeps only a middle circle 61% across, or 80% of a web app's. */
const shrunk = (content: string, scale = 0.56): string =>
  `<g transform="translate(${MIDDLE} ${MIDDLE}) scale(${scale}) translate(${-MIDDLE} ${-MIDDLE})">${content}</g>`;
const silhouette = inset(heroSilhouette('fox', COLOURS.white), MIDDLE, MIDDLE, SIDE);

const ICONS: Record<string, [content: string, pixels: number]> = {
  icon: [NIGHT + FOX_ON_THE_RADAR, SIDE],
  foreground: [shrunk(FOX_ON_THE_RADAR), SIDE],
  monochrome: [shrunk(silhouette), SIDE],
  splash: [FOX_ON_THE_RADAR, SIDE],
  notification: [silhouette, 96],
  favicon: [inset(heroFace('fox'), MIDDLE, MIDDLE, SIDE), 48],
  'web-192': [NIGHT + FOX_ON_THE_RADAR, 192],
  'web-512': [NIGHT + FOX_ON_THE_RADAR, 512],
  'web-maskable': [NIGHT + shrunk(FOX_ON_THE_RADAR, 0.74), 512],
};

/** The pictures that app.json and the web app's manifest name. */
export async function writeAppIcons(generated: string): Promise<void> {
  const folder = join(generated, 'icons');
  await mkdir(folder, { recursive: true });
  for (const [name, [content, pixels]] of Object.entries(ICONS)) {
    const image = await renderAsync(flatSvg(SIDE, SIDE, content), {
      fitTo: { mode: 'width', value: pixels },
      font: { loadSystemFonts: false },
    });
    await writeFile(join(folder, `${name}.png`), image.asPng());
  }
}
