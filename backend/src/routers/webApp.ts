import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { isAppPage } from '@space-visitors/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sendError } from './guards';

/** The browser itself stops a page from reaching any other host. */
export const PAGE_POLICY = [
  "default-src 'self'",
  "connect-src 'self' data: blob:",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "media-src 'self' data: blob:",
  "font-src 'self' data:",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'none'",
  "frame-ancestors 'self'",
].join('; ');

const HASHED_FILE = /^\/(_expo\/static|assets)\//;

function isPageNavigation({ method, url, headers }: FastifyRequest): boolean {
  const [pathname = ''] = url.split('?');
  return ['GET', 'HEAD'].includes(method) && !!headers.accept?.includes('text/html') && isAppPage(pathname);
}

/** Serves the single-page export, and answers every path that no other router knows. */
export async function webAppRouter(app: FastifyInstance, { webDir }: { webDir: string }): Promise<void> {
  const root = path.resolve(webDir);
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const hashed = HASHED_FILE.test(reply.request.url);
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      if (/\.html(\.br|\.gz)?$/.test(file)) reply.header('content-security-policy', PAGE_POLICY);
    },
  });

  app.setNotFoundHandler((request, reply) => {
    if (!isPageNavigation(request)) return sendError(reply, 404, 'There is nothing at this address.');
    if (!existsSync(path.join(root, 'index.html'))) {
      return sendError(reply, 404, 'The web app has not been built. Run "npm run build".');
    }
    return reply.header('vary', 'Accept').sendFile('index.html');
  });
}
