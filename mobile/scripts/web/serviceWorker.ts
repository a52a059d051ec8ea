// Keeps one release's files, and answers with them. The sky and the chapters go past it, to be kept by the app.
import { isAppPage } from '@space-visitors/domain';
import { addPlugins, createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';
import { registerRoute } from 'workbox-routing';

declare const self: Window & { __WB_MANIFEST: PrecacheEntry[]; skipWaiting: () => Promise<void> };

// A browser asks for a sound by ranges, and Safari plays no other answer.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(
  ({ request, url }) => request.mode === 'navigate' && isAppPage(url.pathname),
  createHandlerBoundToURL('/index.html'),
);

// Left to itself, a new release would wait until every tab is closed, which a reload never brings about.
self.addEventListener('message', ({ data }) => data === 'take-over' && self.skipWaiting());
// Chromium shares the data with the page.
self.addEventListener('message', ({ data }) => data === 'load-locales' && (1).toLocaleString(navigator.language));
