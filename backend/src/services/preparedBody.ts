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
  plain: Buffer;
  gzip: Buffer;
  br: Buffer;
}

export async function prepareBody(json: object): Promise<PreparedBody> {
  const plain = Buffer.from(JSON.stringify(json));
  const quality = plain.length <= BEST_BROTLI_UP_TO_BYTES ? zlib.constants.BROTLI_MAX_QUALITY : 9;
  const [gzipped, br] = await Promise.all([
    gzip(plain, { level: zlib.constants.Z_BEST_COMPRESSION }),
    brotli(plain, {
      params: { [zlib.constants.BROTLI_PARAM_QUALITY]: quality, [zlib.constants.BROTLI_PARAM_LGWIN]: 18 },
    }),
  ]);
  const digest = createHash('sha256').update(plain).digest('base64url').slice(0, 22);
  return { etag: `W/"${digest}"`, plain, gzip: gzipped, br };
}
