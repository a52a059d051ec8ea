/** In dp, and fit to be used as a style. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}
