import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { BACKUP_MIME_TYPE, type PickedFile } from './backupFilesTypes';

/** Opens the share sheet. Only the newest file stays in the cache, where the app that it went to may still read it. */
export async function handOverFile(name: string, text: string): Promise<void> {
  const folder = new Directory(Paths.cache, 'backup');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType: BACKUP_MIME_TYPE, UTI: 'public.json' });
}

/** Any kind of file can be picked: mail and storage apps do not agree on what kind a backup is. */
export async function pickFile(maxBytes: number): Promise<PickedFile> {
  const [picked] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!picked) return 'cancelled';
  // The picker gives a copy in the app's cache, never the grown-up's own file.
  const copy = new File(picked.uri);
  try {
    return copy.size > maxBytes ? 'tooBig' : { text: await copy.text() };
  } finally {
    copy.delete();
  }
}
