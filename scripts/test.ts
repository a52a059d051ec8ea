import { installedBrowser } from '../playwright.config';
import { run } from './run';
import { filesIn } from './sourceFiles';

const unitTests = filesIn(
  'domain/src',
  'stories/src',
  'backend/src',
  'backend/standin',
  'mobile/src',
  'mobile/scripts',
).filter((path) => path.endsWith('.test.ts'));

run('npm run build');
run('npm run lint');
run(`tsx --test ${unitTests.join(' ')}`);
run('jest', 'mobile');
run(`tsx --test ${filesIn('mobile/release').join(' ')}`);
if (!installedBrowser) run('playwright install chromium');
run('playwright test');
