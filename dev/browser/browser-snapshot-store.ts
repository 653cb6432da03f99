import type { SnapshotStore } from '@/types/camera-capabilities';
import { createJpegDataUri } from '../fakes/fake-snapshot-store';

/** Keeps snapshots in the tab's session storage, as the database is. Sharing downloads the file. */
export const browserSnapshotStore: SnapshotStore = {
  writeFile: (fileName, bytes) => sessionStorage.setItem(fileName, createJpegDataUri(bytes)),
  deleteFile: fileName => sessionStorage.removeItem(fileName),
  getUri: fileName => sessionStorage.getItem(fileName) ?? '',
  async shareFile(fileName) {
    Object.assign(document.createElement('a'), { href: browserSnapshotStore.getUri(fileName), download: fileName }).click();
  },
};
