import { core } from './core';
import { games } from './games';

export const tr = { ...core, ...games };
