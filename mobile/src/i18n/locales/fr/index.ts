import { core } from './core';
import { games } from './games';

export const fr = { ...core, ...games };
