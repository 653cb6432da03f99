import type { FileTransfer } from '@/types/capabilities';
import { Platform } from 'react-native';
import { fileTransfer } from '@/lib/device/file-transfer';
import { browserFileTransfer } from './browser/browser-file-transfer';

export const devFileTransfer: FileTransfer = Platform.OS === 'web' ? browserFileTransfer : fileTransfer;
