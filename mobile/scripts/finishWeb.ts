import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { firstPaint } from './firstPaint';

const dist = join(__dirname, '../dist');
const page = join(dist, 'index.html');
writeFileSync(page, readFileSync(page, 'utf8').replace('<body>', `<body>${firstPaint()}`));

// The backend sends these as they are, and compresses nothing per request.
for (const name of readdirSync(dist, { recursive: true, encoding: 'utf8' }).filter((file) =>
  /\.(js|html|txt)$/.test(file),
)) {
  const bytes = readFileSync(join(dist, name));
  writeFileSync(join(dist, `${name}.br`), brotliCompressSync(bytes));
  writeFileSync(join(dist, `${name}.gz`), gzipSync(bytes, { level: 9 }));
}
