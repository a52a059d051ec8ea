import { run } from './run';
import { runUnitTests } from './unitTests';

const SLOW_TESTS = ['lives.test.ts'];

run('npm run lint');
runUnitTests(SLOW_TESTS);
