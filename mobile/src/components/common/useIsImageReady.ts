import { useEffect, useState } from 'react';
import { inOwnFrame } from '@/services/frameTurns';

interface Loaded {
  svg: string;
  /** The browser forgets an image that nobody holds. */
  image: HTMLImageElement;
}

/** The same mark on thirty visitors takes one turn. */
const loading = new Map<string, Promise<Loaded>>();

export function imageAddress(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

async function load(svg: string): Promise<Loaded> {
  await new Promise<void>(inOwnFrame);
  loading.delete(svg);
  const image = Object.assign(new Image(), { src: imageAddress(svg) });
  await image.decode();
  return { svg, image };
}

/** Whether the browser holds this SVG as an image, so that an `img` of it shows without a blink. */
export function useIsImageReady(svg: string | undefined): boolean {
  const [loaded, setLoaded] = useState<Loaded>();
  useEffect(() => {
    if (svg === undefined) return;
    if (!loading.has(svg)) loading.set(svg, load(svg));
    loading.get(svg)!.then(setLoaded, () => {});
  }, [svg]);
  return svg !== undefined && loaded?.svg === svg;
}
