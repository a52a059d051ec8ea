import { run } from './run';

run('prettier --check . --log-level warn');
run('eslint .');
run('depcruise domain/src stories/src backend mobile/src');
run('tsc -p .');
// Writes the typed routes.
run('expo customize tsconfig.json', 'mobile');
run('tsc -p mobile');
