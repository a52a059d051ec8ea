export const BACKUP_MIME_TYPE = 'application/json';

export interface PickedFile {
  bytes: number;
  read: () => Promise<string>;
}
