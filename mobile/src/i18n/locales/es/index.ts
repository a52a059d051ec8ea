import { core } from './core';
import { games } from './games';
import { grownUps } from './grownUps';
import { journal } from './journal';
import { shield } from './shield';

export const es = { ...core, ...games, ...grownUps, ...journal, ...shield };
