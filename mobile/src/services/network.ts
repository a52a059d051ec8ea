import NetInfo from '@react-native-community/netinfo';

/** Calls back at once, and on each change. */
export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  // Left to itself, the library asks a Google address every minute whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
