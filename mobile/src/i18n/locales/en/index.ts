import { core } from './core';
import { games } from './games';
import { grownUps } from './grownUps';

export const en = { ...core, ...games, ...grownUps };
