/** A phone reports its text size as the window's `fontScale`. */
export const browserTextScale: number = 1;
