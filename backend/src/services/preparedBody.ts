import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const gzip = promisify(zlib.gzip);
const brotli = promisify(zlib.brotliCompress);

/** Brotli's best takes about a second on a chapter, which its first reader would have to wait for. */
const BEST_BROTLI_UP_TO_BYTES = 32_000;

/** A reply that is compressed once and sent many times. */
export interface PreparedBody {
  /** Weak, so that it holds for all three encodings. */
  etag: string;
  length: number;
  /** The uncompressed bytes, in pieces that several bodies can share. */
  parts: readonly Buffer[];
  gzip: Buffer;
  br: Buffer;
}

export async function prepareBody(parts: readonly Buffer[]): Promise<PreparedBody> {
  const whole = Buffer.concat(parts);
  const quality = whole.length <= BEST_BROTLI_UP_TO_BYTES ? zlib.constants.BROTLI_MAX_QUALITY : 9;
  const [gzipped, br] = await Promise.all([
    gzip(whole, { level: zlib.constants.Z_BEST_COMPRESSION }),
    brotli(whole, {
      params: { [zlib.constants.BROTLI_PARAM_QUALITY]: quality, [zlib.constants.BROTLI_PARAM_LGWIN]: 18 },
    }),
  ]);
  const digest = createHash('sha256').update(whole).digest('base64url').slice(0, 22);
  return { etag: `W/"${digest}"`, length: whole.length, parts, gzip: gzipped, br };
}
