import { Directory, File, Paths } from 'expo-file-system';

/** The system and "Clear cache" may empty `cache`. Nothing empties `kept`. */
export type FileArea = 'cache' | 'kept';

const folderOf = (area: FileArea): Directory =>
  new Directory(area === 'cache' ? Paths.cache : Paths.document, 'content');

/** A write goes to `.partial`, is renamed to `.next` once whole, and then replaces the file. */
const versionsOf = (area: FileArea, name: string): [partial: File, next: File, current: File] => [
  new File(folderOf(area), `${name}.partial`),
  new File(folderOf(area), `${name}.next`),
  new File(folderOf(area), name),
];

/** Renaming cannot overwrite, so a crash may have left `.next` as the only whole copy. */
function finishWrite(area: FileArea, name: string): void {
  const [, next, current] = versionsOf(area, name);
  if (!next.exists) return;
  if (current.exists) current.delete();
  next.rename(name);
}

export async function readFile(area: FileArea, name: string): Promise<string | null> {
  finishWrite(area, name);
  const [, , current] = versionsOf(area, name);
  return current.exists ? current.text() : null;
}

/** Replaces the file whole: an interrupted write leaves the old text or the new. */
export async function writeFile(area: FileArea, name: string, text: string): Promise<void> {
  folderOf(area).create({ idempotent: true, intermediates: true });
  finishWrite(area, name);
  const [partial, next] = versionsOf(area, name);
  partial.create({ overwrite: true });
  partial.write(text);
  partial.rename(next.name);
  finishWrite(area, name);
}

export async function clearCachedFiles(): Promise<void> {
  const folder = folderOf('cache');
  if (folder.exists) folder.delete();
}
