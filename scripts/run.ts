import { exec, spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..');
export const EXPO_ENV = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs a command in a folder of the workspace, and stops this process if it fails. */
export function run(command: string, folder = '.'): void {
  console.log(`\n> ${command}`);
  const { status } = spawnSync(command, { cwd: join(ROOT, folder), env: EXPO_ENV, shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs commands side by side from the root, printing each one's output whole. This process fails if any does. */
export async function runTogether(commands: readonly string[]): Promise<void> {
  const finish = (command: string): Promise<void> =>
    new Promise((resolve) => {
      exec(command, { cwd: ROOT, env: EXPO_ENV, maxBuffer: Infinity }, (error, stdout, stderr) => {
        console.log(`\n> ${command}\n${stdout}${stderr}`.trimEnd());
        if (error) process.exitCode = 1;
        resolve();
      });
    });
  await Promise.all(commands.map(finish));
}
