import { core } from './core';

export const fr = { ...core };
