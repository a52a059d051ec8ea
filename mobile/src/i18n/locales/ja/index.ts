import { core } from './core';
import { games } from './games';

export const ja = { ...core, ...games };
