import { core } from './core';
import { games } from './games';

export const de = { ...core, ...games };
