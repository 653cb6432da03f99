import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileTransfer } from './file-transfer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function pickDocument(bytes: number[], size: number | null = bytes.length) {
  const file = new File(Paths.document, 'picked.json');
  file.write(new Uint8Array(bytes));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, size }] });
  return fileTransfer.pickFile();
}

async function shareTextFile(name: string, text = '{}') {
  await fileTransfer.shareFile({ name, mimeType: 'application/json', text });
  return new File(shareAsync.mock.lastCall[0]);
}

describe('pickFile', () => {
  it('returns null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileTransfer.pickFile()).toBeNull();
  });

  it('accepts any file type and requests no cache copy', async () => {
    await pickDocument([0x7B, 0x7D]);

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  it('reports the size that the picker gives', async () => {
    expect((await pickDocument([], 3_000_000_000)).byteCount).toBe(3_000_000_000);
  });

  it('reports 0 bytes when the provider gives no size', async () => {
    expect((await pickDocument([0x7B, 0x7D], null)).byteCount).toBe(0);
  });

  it('decodes UTF-8', async () => {
    const file = await pickDocument([0x4B, 0xC3, 0xBC, 0x63, 0x68, 0x65]);

    expect(await file.readText()).toBe('Küche');
  });

  it('decodes a byte that is invalid in UTF-8 as U+FFFD', async () => {
    const file = await pickDocument([0x4B, 0xFC, 0x63, 0x68, 0x65]);

    expect(await file.readText()).toBe('K\uFFFDche');
  });
});

describe('shareFile', () => {
  it('passes a cache file with the given name and MIME type to the share sheet', async () => {
    await shareTextFile('setup.json');

    expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/shared-files/setup.json', { mimeType: 'application/json' });
  });

  it('keeps the file readable after the share sheet closes', async () => {
    const file = await shareTextFile('setup.json', '{"name":"Küche"}');

    expect(await file.text()).toBe('{"name":"Küche"}');
  });

  it('deletes the previously shared file', async () => {
    const previousFile = await shareTextFile('first.json');

    await shareTextFile('second.json');

    expect(previousFile.exists).toBe(false);
  });
});
