// Only a page served over https, or from localhost, may have one.
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

export function isInstalled(): boolean {
  return !!workers?.controller;
}

/**
 * Has the service worker keep the app's files, and lets a newer release replace them. Call it only once the page has
 * loaded all that it will need: the page runs on as it is, and the next launch is the newer release.
 */
export async function install(): Promise<void> {
  if (!workers) return;
  const registration = await workers.register('/sw.js');
  const handOver = (): void => registration.waiting?.postMessage('take-over');
  const watch = (): void => registration.installing?.addEventListener('statechange', handOver);
  registration.addEventListener('updatefound', watch);
  watch();
  handOver();
}

/** A page that has not loaded all of its files never will, once the server has a newer release. */
export async function restartIfReplaced(): Promise<void> {
  const script = document.querySelector<HTMLScriptElement>('script[src*="/entry-"]');
  if (script && (await fetch(script.src, { method: 'HEAD', cache: 'no-store' })).status === 404) location.reload();
}
