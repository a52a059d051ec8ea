import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { EXPO_ENV, ROOT } from './run';

const addresses = Object.values(networkInterfaces()).flat();
// A phone needs an address that it can dial, which 0.0.0.0 is not.
const chosen = process.env.HOST === '0.0.0.0' ? undefined : process.env.HOST;
const host = chosen || addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
if (!host) throw new Error('This computer is on no network that a phone could share. Join one, or set HOST.');

const port = process.env.PORT ?? '8000';
const env = { ...EXPO_ENV, HOST: host, PORT: port, EXPO_PUBLIC_API_URL: `http://${host}:${port}` };
const expo = [require.resolve('expo/bin/cli'), 'start', host === '127.0.0.1' ? '--localhost' : '--lan'];
const children = [
  spawn(process.execPath, ['--require', 'tsx/cjs', 'backend/src/main.ts'], {
    cwd: ROOT,
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, expo, { cwd: join(ROOT, 'mobile'), env, stdio: 'inherit' }),
];

const stopBoth = (): void => children.forEach((child) => child.kill());
for (const child of children) {
  child.on('exit', (code) => {
    if (code) process.exitCode = code;
    stopBoth();
  });
}
process.on('SIGTERM', stopBoth);
