/** Settles once what has been rendered so far is on the screen. Gives the time at which that frame began. */
export function afterPaint(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame((frameStart) => setTimeout(() => resolve(frameStart))));
}
