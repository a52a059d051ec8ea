import { watchConnection } from './network';

/** Calls back each time that the device is online again after being offline. */
export function watchReconnection(onBack: () => void): () => void {
  let wasOnline = true;
  return watchConnection((isOnline) => {
    if (isOnline && !wasOnline) onBack();
    wasOnline = isOnline;
  });
}
