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
  return chapterFileSize(name);
}

export async function chapterFileSize(name: string): Promise<number> {
  return new File(folder(), name).size;
}

/** The names of the whole files, after clearing what an interrupted write left behind. */
export async function listChapterFiles(): Promise<string[]> {
  const names: string[] = [];
  for (const file of folder().list()) {
    if (file.name.endsWith(PARTIAL)) file.delete();
    else names.push(file.name);
  }
  return names;
}
