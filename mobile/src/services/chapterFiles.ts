import { Directory, File, Paths } from 'expo-file-system';

const PARTIAL = '.partial';
/** A whole file that is about to replace another. A move deletes its target first, and the app may end in between. */
const NEXT = '.next';

// Asked for each time and never stored: iOS moves the documents folder on an update.
function folder(): Directory {
  const directory = new Directory(Paths.document, 'chapters');
  directory.create({ idempotent: true });
  return directory;
}

export async function readChapterFile(name: string): Promise<string | undefined> {
  return [name, name + NEXT]
    .map((one) => new File(folder(), one))
    .find((file) => file.exists)
    ?.text();
}

/** Gives the size in bytes. A file has its real name only once it is whole. */
export async function writeChapterFile(name: string, text: string): Promise<number> {
  const file = new File(folder(), name + PARTIAL);
  const target = new File(folder(), name);
  try {
    file.create({ overwrite: true });
    file.write(text);
    if (target.exists) await file.move(new File(folder(), name + NEXT), { overwrite: true });
    await file.move(target, { overwrite: true });
  } catch (error) {
    if (file.name.endsWith(PARTIAL) && file.exists) file.delete();
    throw error;
  }
  return chapterFileSize(name);
}

export async function chapterFileSize(name: string): Promise<number> {
  return new File(folder(), name).size;
}

/** The names of the whole files, after clearing up or finishing an interrupted write. */
export async function listChapterFiles(): Promise<string[]> {
  for (const file of folder().list()) {
    if (file.name.endsWith(PARTIAL)) file.delete();
    else if (file.name.endsWith(NEXT))
      await file.move(new File(folder(), file.name.replace(NEXT, '')), { overwrite: true });
  }
  return folder()
    .list()
    .map((file) => file.name);
}
