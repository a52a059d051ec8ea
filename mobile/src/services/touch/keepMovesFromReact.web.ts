/**
 * React and its responder system would work through every move of a finger, which costs a slow browser a tenth of each
 * frame. So moves stop at the window, where `FingerArea` and `Tappable` listen. Gives the way to end that.
 */
export function keepMovesFromReact(): () => void {
  const stop = new AbortController();
  const options = { capture: true, passive: true, signal: stop.signal };
  for (const type of ['touchmove', 'pointermove']) {
    window.addEventListener(type, (event) => event.stopPropagation(), options);
  }
  return () => stop.abort();
}
