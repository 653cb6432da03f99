import type { SnapshotStore } from '@/types/camera-capabilities';
import { encodeBase64 } from '@/lib/byte-encoding';

export type FakeSnapshotStore = SnapshotStore & {
  /** Maps a file name to its content as a data URI. */
  files: Map<string, string>;
  sharedUris: string[];
};

export function createJpegDataUri(bytes: Uint8Array): string {
  return `data:image/jpeg;base64,${encodeBase64(bytes)}`;
}

export function createFakeSnapshotStore(): FakeSnapshotStore {
  const snapshotStore: FakeSnapshotStore = {
    files: new Map(),
    sharedUris: [],
    writeFile: (fileName, bytes) => void snapshotStore.files.set(fileName, createJpegDataUri(bytes)),
    deleteFile: fileName => void snapshotStore.files.delete(fileName),
    getUri: fileName => snapshotStore.files.get(fileName) ?? '',
    shareFile: async fileName => void snapshotStore.sharedUris.push(snapshotStore.getUri(fileName)),
  };
  return snapshotStore;
}
