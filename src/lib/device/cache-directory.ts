import { Directory, Paths } from 'expo-file-system';

/** Deletes any previous content of the directory. */
export function createEmptyCacheDirectory(directoryName: string): Directory {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return directory;
}
