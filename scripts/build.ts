import { exportWeb, makeAssets } from './buildSteps';

makeAssets();
exportWeb();
