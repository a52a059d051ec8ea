import { NEW_PROGRESS, ProgressSchema } from '@space-visitors/domain';
import { createSavedPart } from './save/savedPart';

export const progressPart = createSavedPart('progress', ProgressSchema, NEW_PROGRESS);
export const useProgress = progressPart.useValue;
