import { core } from './core';
import { games } from './games';

export const es = { ...core, ...games };
