import { core } from './core';

export const ja = { ...core };
