export const BACKUP_MIME_TYPE = 'application/json';

export type PickedFile = { text: string } | 'tooBig' | 'cancelled';
