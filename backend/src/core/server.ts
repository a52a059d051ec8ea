import type { AddressInfo } from 'node:net';
import fastify from 'fastify';
import { chaptersRouter } from '../routers/chapters';
import { addCommonHeaders } from '../routers/commonHeaders';
import { docsRouter } from '../routers/docs';
import {
  closeFileWithConnection,
  errorHandler,
  refuseBodies,
  MAX_HEADER_BYTES,
  refuseUnparsed,
} from '../routers/guards';
import { healthRouter } from '../routers/health';
import { skyRouter } from '../routers/sky';
import { webAppRouter } from '../routers/webApp';
import { markOfKey } from '../services/callSchedule';
import { ChapterShelf } from '../services/chapterShelf';
import { neowsClient } from '../services/neowsClient';
import { SkyCache } from '../services/skyCache';
import { SkyFile } from '../services/skyFile';
import { WEB_DIR, type Config } from './config';
import { consoleLog, errorCode, type Log } from './log';

export interface ServerOptions extends Config {
  /** The built web app. */
  webDir?: string;
  /** The packed chapters. By default, those of the stories package. */
  chaptersDir?: string;
  now?: () => number;
  log?: Log;
  /** How long a request for a day that is not saved waits for a NASA call in flight. */
  skyWaitMs?: number;
  /** How long a connection may neither send nor read before it is closed, with any file being sent to it. */
  idleMs?: number;
}

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

export interface RunningBackend extends RunningServer {
  /** Settles when any NASA call in flight has ended, and its orbits have been traced. */
  whenIdle(): Promise<void>;
}

const REQUEST_TIMEOUT_MS = 10_000;
const IDLE_MS = 30_000;
const SHUTDOWN_GRACE_MS = 2_000;

export async function startServer(options: ServerOptions): Promise<RunningBackend> {
  const { host, port, webDir = WEB_DIR, now = Date.now, log = consoleLog } = options;
  const sky = await SkyCache.open({
    file: new SkyFile(options.dataDir, log),
    fetchFeed: neowsClient({ baseUrl: options.neowsBaseUrl, apiKey: options.nasaApiKey, now }),
    keyMark: markOfKey(options.nasaApiKey),
    waitMs: options.skyWaitMs,
    now,
    log,
  });

  const onError = errorHandler(log);
  const app = fastify({
    http: { maxHeaderSize: MAX_HEADER_BYTES },
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: options.idleMs ?? IDLE_MS,
    frameworkErrors: onError,
    clientErrorHandler: refuseUnparsed,
  });
  app.setErrorHandler(onError);
  await addCommonHeaders(app);
  app.addHook('onRequest', refuseBodies);
  skyRouter(app, sky);
  chaptersRouter(app, new ChapterShelf(options.chaptersDir));
  healthRouter(app, sky);
  // Only the routes from here on send files.
  app.addHook('onSend', closeFileWithConnection);
  await app.register(docsRouter);
  await app.register(webAppRouter, { webDir });
  await app.ready();

  await app.listen({ host, port }).catch((error: unknown) => {
    throw new Error(`Cannot listen on HOST ${host} and PORT ${port} (${errorCode(error)}).`);
  });
  sky.start();

  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`,
    whenIdle: () => sky.whenIdle(),
    async close() {
      const cutSlowClients = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await sky.stop();
      await app.close();
      clearTimeout(cutSlowClients);
    },
  };
}
