import { core } from './core';

export const de = { ...core };
