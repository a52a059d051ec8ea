/** A phone's lists are the system's own. docs/phones.md says where a resting thumb holds Android's still. */
export function scrollBesideThumb(): () => void {
  return () => {};
}
