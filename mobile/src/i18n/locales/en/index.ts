import { core } from './core';
import { games } from './games';

export const en = { ...core, ...games };
