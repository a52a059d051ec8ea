import { makeAssets } from './buildSteps';
import { run, runTogether } from './run';
import { writeTwinChecks } from './webTwins';

makeAssets();
writeTwinChecks();
// Writes the typed routes.
run('expo customize tsconfig.json', 'mobile');
void runTogether([
  'eslint . --cache',
  'tsc -p mobile',
  'tsc -p .',
  'prettier --check . --cache --log-level warn',
  'depcruise domain/src stories/src backend mobile/src',
]);
