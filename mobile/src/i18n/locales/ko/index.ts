import { core } from './core';
import { games } from './games';

export const ko = { ...core, ...games };
