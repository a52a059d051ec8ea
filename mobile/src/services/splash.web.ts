/** Removes the Title's picture that the page painted before any script arrived. */
export function hideSplash(): void {
  document.getElementById('splash')?.remove();
}

/** That picture has a Start button of its own, which the page's small script marks. */
export function wasStartTapped(): boolean {
  return document.querySelector('#splash.started') !== null;
}
