import type { FileTransfer } from '@/types/capabilities';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createEmptyCacheDirectory } from './cache-directory';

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
    // The file stays until the next share, because an Android app may read it after `shareAsync` resolves.
    const file = new File(createEmptyCacheDirectory('shared-files'), name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
