import type { RunningServer } from './server';

/** Runs a server as the whole program: prints its address, and closes it on SIGINT or SIGTERM. */
export function runUntilSignalled(start: () => Promise<RunningServer>): void {
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  start()
    .then(async (server) => {
      console.log(`Space Visitors is at ${server.url}`);
      await signalled;
      await server.close();
    })
    .catch((error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    });
}
