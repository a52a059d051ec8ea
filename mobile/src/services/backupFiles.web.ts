import { getDocumentAsync } from 'expo-document-picker';
import { BACKUP_MIME_TYPE, type PickedFile } from './backupFilesTypes';

// Safari asks before it downloads, and reads the address only then.
const ADDRESS_LIFE_MS = 600_000;

export async function handOverFile(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: BACKUP_MIME_TYPE }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
}

export async function pickFile(maxBytes: number): Promise<PickedFile> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return 'cancelled';
  return file.size > maxBytes ? 'tooBig' : { text: await file.text() };
}
