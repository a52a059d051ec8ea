import { installedBrowser } from '../playwright.config';
import { run } from './run';
import { filesIn } from './sourceFiles';
import { runUnitTests } from './unitTests';

run('npm run build');
run('npm run lint');
runUnitTests();
run('jest', 'mobile');
run(`tsx --test ${filesIn('mobile/release').join(' ')}`);
if (!installedBrowser) run('playwright install chromium');
run('playwright test');
