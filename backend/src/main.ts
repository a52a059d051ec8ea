import { loadEnvironment, readConfig } from './core/config';
import { runUntilSignalled } from './core/run';
import { startServer } from './core/server';

runUntilSignalled(async () => startServer(readConfig(loadEnvironment())));
