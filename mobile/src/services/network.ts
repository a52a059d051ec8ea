import NetInfo from '@react-native-community/netinfo';

// Left to itself, the library asks a Google address every minute whether the internet is there.
// Only once: configuring it again drops every listener.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back with the present state, and on each change. */
export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
