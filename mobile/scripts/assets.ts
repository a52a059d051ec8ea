import { join } from 'node:path';
import { writeAppIcons } from './appIcons';
import { writeBooks } from './books';
import { writeFonts } from './fonts';
import { writeSounds } from './sounds';

const folder = join(__dirname, '../generated');
void Promise.all([writeBooks(folder), writeFonts(folder), writeSounds(folder), writeAppIcons(folder)]);
