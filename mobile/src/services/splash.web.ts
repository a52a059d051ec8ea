/** Removes the Title's picture that the page painted before any script arrived. */
export function hideSplash(): void {
  document.getElementById('splash')?.remove();
}
