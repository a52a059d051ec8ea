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
export async function pickFile(): Promise<PickedFile | undefined> {
  const [picked] = (await getDocumentAsync()).assets ?? [];
  if (!picked) return undefined;
  const file = new File(picked.uri);
  return { bytes: file.size, read: () => file.text() };
}
