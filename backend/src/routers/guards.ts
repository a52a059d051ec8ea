import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { finished, Readable } from 'node:stream';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Log } from '../core/log';

export const MAX_HEADER_BYTES = 16_384;

export function sendError(reply: FastifyReply, status: number, message: string): FastifyReply {
  return reply.code(status).header('cache-control', 'no-store').type('application/json').send({ message });
}

/** No route takes a body, so one is refused unread. */
export function refuseBodies({ headers }: FastifyRequest, reply: FastifyReply, next: () => void): void {
  if (headers['transfer-encoding'] || Number(headers['content-length']) > 0) {
    sendError(reply.header('connection', 'close'), 413, 'This API takes no request body.');
  } else {
    next();
  }
}

/** Node tells only the reply in progress that its connection has gone, so those queued behind it would keep their files. */
export function closeFileWithConnection(
  { socket }: FastifyRequest,
  _reply: FastifyReply,
  payload: unknown,
  next: () => void,
): void {
  if (payload instanceof Readable)
    payload.once(
      'close',
      finished(socket, () => payload.destroy()),
    );
  next();
}

/** Fastify's own messages quote the request, so neither the reply nor the log repeats them. */
export function errorHandler(log: Log): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const status = error.statusCode ?? 500;
    if (status >= 500) log(`The route ${request.routeOptions.url} failed: ${error.message}`);
    sendError(reply, status, `${STATUS_CODES[status]}.`);
  };
}

const STATUS_OF_BAD_REQUEST: Record<string, number> = { HPE_HEADER_OVERFLOW: 431, ERR_HTTP_REQUEST_TIMEOUT: 408 };

/** Answers a request that Node could not parse. There is no reply object yet, only the socket. */
export function refuseUnparsed({ code }: ConnectionError, socket: Socket): void {
  const status = STATUS_OF_BAD_REQUEST[code] ?? 400;
  const body = JSON.stringify({ message: `${STATUS_CODES[status]}.` });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'connection: close',
    'cache-control: no-store',
    'content-type: application/json',
    `content-length: ${body.length}`,
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
