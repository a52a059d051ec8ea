import { books } from './books';
import { core } from './core';
import { day } from './day';
import { family } from './family';
import { games } from './games';
import { grownUps } from './grownUps';
import { journal } from './journal';
import { radar } from './radar';
import { shield } from './shield';
import { talk } from './talk';
import { visitor } from './visitor';

export const ja = {
  ...books,
  ...core,
  ...day,
  ...family,
  ...games,
  ...grownUps,
  ...journal,
  ...radar,
  ...shield,
  ...talk,
  ...visitor,
};
