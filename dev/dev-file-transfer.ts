import type { FileTransfer } from '@/types/capabilities';
import { createFakeFileTransfer } from './fakes/fake-file-transfer';

export const devFileTransfer: FileTransfer = createFakeFileTransfer();
