import type { SnapshotStore } from '@/types/camera-capabilities';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getFile(fileName: string): File {
  return new File(Paths.document, 'snapshots', fileName);
}

export const snapshotStore: SnapshotStore = {
  writeFile(fileName, bytes) {
    const file = getFile(fileName);
    file.create({ intermediates: true });
    file.write(bytes);
  },
  deleteFile: fileName => getFile(fileName).delete(),
  getUri: fileName => getFile(fileName).uri,
  shareFile: fileName => shareAsync(getFile(fileName).uri),
};
