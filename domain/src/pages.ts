const NEVER_A_PAGE = /^\/(sky|chapters|health|docs|_expo|assets)(\/|$)|\.\w+$/;

/** Whether the web app is the answer to this path. The backend and the service worker must agree. */
export function isAppPage(pathname: string): boolean {
  return !NEVER_A_PAGE.test(pathname);
}
