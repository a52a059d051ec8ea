import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..');
export const EXPO_ENV = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs a command in a folder of the workspace, and stops this process if it fails. */
export function run(command: string, folder = '.'): void {
  console.log(`\n> ${command}`);
  const { status } = spawnSync(command, { cwd: join(ROOT, folder), env: EXPO_ENV, shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}
