import { core } from './core';

export const tr = { ...core };
