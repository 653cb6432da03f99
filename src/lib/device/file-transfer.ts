import type { FileTransfer } from '@/types/capabilities';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * Deletes the previously shared file. It cannot be deleted when `shareAsync` resolves, because on
 * Android the receiving app may read it later.
 */
function createEmptyShareDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'shared-files');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return directory;
}

export const fileTransfer: FileTransfer = {
  async pickFile() {
    // Accepts any type, because Android providers mislabel JSON. A cache copy would be made on the
    // main thread before the size is known, and would never be deleted.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })).assets?.[0];
    if (!asset) {
      return null;
    }
    return {
      // An Android provider may report no size.
      byteCount: asset.size ?? 0,
      // `File.text` guesses the encoding on iOS and assumes UTF-8 on Android.
      readText: async () => new TextDecoder().decode(await new File(asset.uri).bytes()),
    };
  },
  async shareFile({ name, mimeType, text }) {
    const file = new File(createEmptyShareDirectory(), name);
    file.write(text);
    // Without `anchor`, expo-sharing attaches the iPad popover to the bottom centre of the screen.
    await shareAsync(file.uri, { mimeType });
  },
};
