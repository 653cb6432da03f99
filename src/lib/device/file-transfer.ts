import type { FileTransfer } from '@/types/capabilities';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const fileTransfer: FileTransfer = {
  async pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
