import { join } from 'node:path';
import { writeAppIcons } from './appIcons';
import { writeFonts } from './fonts';
import { writeSounds } from './sounds';

const folder = join(__dirname, '../generated');
void Promise.all([writeFonts(folder), writeSounds(folder), writeAppIcons(folder)]);
