import { Directory, File, Paths } from 'expo-file-system';

const PARTIAL = '.partial';

// Asked for each time and never stored: iOS moves the documents folder on an update.
function folder(): Directory {
  const directory = new Directory(Paths.document, 'chapters');
  directory.create({ idempotent: true });
  return directory;
}

export async function readChapterFile(name: string): Promise<string | undefined> {
  const file = new File(folder(), name);
  return file.exists ? file.text() : undefined;
}

/** Gives the size in bytes. A file has its real name only once it is whole. */
export async function writeChapterFile(name: string, text: string): Promise<number> {
  const partial = new File(folder(), name + PARTIAL);
  try {
    partial.create({ overwrite: true });
    partial.write(text);
    await partial.move(new File(folder(), name), { overwrite: true });
  } catch (error) {
    if (partial.exists) partial.delete();
    throw error;
  }
  return new File(folder(), name).size;
}

/** Sizes by name, after clearing what an interrupted write left behind. */
export async function listChapterFiles(): Promise<Record<string, number>> {
  const sizes: Record<string, number> = {};
  for (const file of folder().list()) {
    if (file.name.endsWith(PARTIAL)) file.delete();
    else sizes[file.name] = file.size ?? 0;
  }
  return sizes;
}
