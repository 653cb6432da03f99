import type { FileTransfer, TextFile } from '@/types/capabilities';

export type FakeFileTransfer = FileTransfer & {
  /** Every file that was handed to the share sheet, oldest first. */
  sharedFiles: TextFile[];
  /** The content of the file that the user picks. Null cancels the picker. */
  pickedText: string | null;
  /** While true, both methods reject. */
  isFailing: boolean;
};

export function createFakeFileTransfer(): FakeFileTransfer {
  const fileTransfer: FakeFileTransfer = {
    sharedFiles: [],
    pickedText: null,
    isFailing: false,
    async pickFile() {
      if (fileTransfer.isFailing) {
        throw new Error('pickFile was called while isFailing is true');
      }
      const text = fileTransfer.pickedText;
      return text === null ? null : { byteCount: new TextEncoder().encode(text).length, readText: async () => text };
    },
    async shareFile(file) {
      if (fileTransfer.isFailing) {
        throw new Error('shareFile was called while isFailing is true');
      }
      fileTransfer.sharedFiles.push(file);
    },
  };
  return fileTransfer;
}
