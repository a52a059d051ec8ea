/** react-native-web's `fontScale` is always 1. Read once, since a browser tells nobody of a change. */
export const browserTextScale: number = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
