/** A phone's lists are the system's own. */
export function scrollBesideThumb(): () => void {
  return () => {};
}
