/** A phone's gestures run off the JavaScript thread, so there is nothing to spare it. */
export function keepMovesFromReact(): () => void {
  return () => {};
}
