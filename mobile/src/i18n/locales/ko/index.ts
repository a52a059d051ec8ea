import { core } from './core';

export const ko = { ...core };
