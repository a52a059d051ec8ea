import { core } from './core';

export const zhHans = { ...core };
