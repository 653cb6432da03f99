import type { FileTransfer, TextFile } from '@/types/capabilities';

export type FakeFileTransfer = FileTransfer & {
  /** Every file that was handed to the share sheet, oldest first. */
  sharedFiles: TextFile[];
  /** The content of the file that the user picks. Null cancels the picker. */
  pickedText: string | null;
};

export function createFakeFileTransfer(): FakeFileTransfer {
  const fileTransfer: FakeFileTransfer = {
    sharedFiles: [],
    pickedText: null,
    async pickFile() {
      const text = fileTransfer.pickedText;
      return text === null ? null : { byteCount: new TextEncoder().encode(text).length, readText: async () => text };
    },
    async shareFile(file) {
      fileTransfer.sharedFiles.push(file);
    },
  };
  return fileTransfer;
}
