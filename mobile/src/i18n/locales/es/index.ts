import { core } from './core';

export const es = { ...core };
