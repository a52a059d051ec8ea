import { describeKey, loadEnvironment, readConfig } from './core/config';
import { consoleLog } from './core/log';
import { runUntilSignalled } from './core/run';
import { startServer } from './core/server';

runUntilSignalled(async () => {
  const config = readConfig(loadEnvironment());
  const server = await startServer(config);
  consoleLog(describeKey(config));
  return server;
});
