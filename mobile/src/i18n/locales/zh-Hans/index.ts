import { core } from './core';
import { games } from './games';

export const zhHans = { ...core, ...games };
