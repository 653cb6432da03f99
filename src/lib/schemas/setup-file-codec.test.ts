import { Buffer } from 'node:buffer';
import { editSampleSetup, SAMPLE_SETUP_TEXT } from '@@/tests/support/setup-file-fixture';
import { describeError } from '@/lib/i18n/describe-error';
import { initializeI18n } from '@/lib/i18n/initialize-i18n';
import { readSetupFile, serializeSetupFile } from './setup-file-codec';

const SAMPLE_SETUP = JSON.parse(SAMPLE_SETUP_TEXT);
const MAX_BYTE_COUNT = 10_485_760;

beforeEach(() => {
  initializeI18n();
});

function readText(text: string, byteCount = Buffer.byteLength(text)) {
  return readSetupFile({ byteCount, readText: async () => text }, []);
}

function readErrorMessage(text: string, byteCount?: number) {
  return readText(text, byteCount).then(() => 'accepted', describeError);
}

function reverseKeys(_key, value) {
  return value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('formatting', () => {
  it('reads every field of the sample file', async () => {
    expect(await readText(SAMPLE_SETUP_TEXT)).toEqual(SAMPLE_SETUP);
  });

  it.each([
    ['with a BOM', `\uFEFF${SAMPLE_SETUP_TEXT}`],
    ['with CRLF line ends', SAMPLE_SETUP_TEXT.replaceAll('\n', '\r\n')],
    ['indented with tabs', JSON.stringify(SAMPLE_SETUP, null, '\t')],
    ['on one line', JSON.stringify(SAMPLE_SETUP)],
    ['with its keys in reverse order', JSON.stringify(SAMPLE_SETUP, reverseKeys)],
  ])('reads the sample file identically %s', async (_, text) => {
    expect(JSON.stringify(await readText(text))).toBe(JSON.stringify(await readText(SAMPLE_SETUP_TEXT)));
  });

  it('reads back a name that contains U+FFFD', async () => {
    const text = serializeSetupFile({ ...SAMPLE_SETUP, panels: [{ ...SAMPLE_SETUP.panels[0], name: 'Caf\uFFFD' }] }, []);

    expect((await readText(text)).panels[0].name).toBe('Caf\uFFFD');
  });
});

describe('unusable files', () => {
  it.each(['', ' \r\n', '\uFEFF'])('reports %j as empty', async (text) => {
    expect(await readErrorMessage(text)).toBe('The file is empty. Export the setup again.');
  });

  it.each([1, 40, 3000, SAMPLE_SETUP_TEXT.length - 2])('reports a file that ends after %i characters as incomplete', async (length) => {
    expect(await readErrorMessage(SAMPLE_SETUP_TEXT.slice(0, length))).toMatch(/^The file is incomplete or damaged/);
  });

  it.each(['null', '[]', '42', '{"formatVersion":1}', 'time,event\n08:14,Armed', '<html></html>'])('reports %j as foreign', async (text) => {
    expect(await readErrorMessage(text)).toBe('This is not a Nightlatch setup file.');
  });

  it.each([
    ['UTF-16', Buffer.from(SAMPLE_SETUP_TEXT, 'utf16le')],
    ['Latin-1', Buffer.from(SAMPLE_SETUP_TEXT, 'latin1')],
    ['binary', Buffer.from([0x89, 0x50, 0x4E, 0x47, 0x00])],
  ])('reports a %s file as not UTF-8', async (_, bytes) => {
    expect(await readErrorMessage(bytes.toString())).toMatch(/^The file is not UTF-8 text\./);
  });

  it('reports a newer version whatever its content', async () => {
    expect(await readErrorMessage('{"format":"nightlatch-setup","formatVersion":2}')).toMatch(/^The file comes from a newer version of Nightlatch\./);
  });

  it('reports a file that cannot be read', async () => {
    const file = { byteCount: 100, readText: () => Promise.reject(new Error('Provider is offline')) };

    expect(await readSetupFile(file, []).catch(describeError)).toMatch(/^The file could not be read\./);
  });

  it('describes an invalid record in the current language', async () => {
    initializeI18n('de');

    expect(await readErrorMessage(editSampleSetup(setup => delete setup.panels[0].zones[2].siren)))
      .toBe('Bitte prüfen: Zentrale „Lake house“, Zone „W3“, Feld „siren“. Der Wert fehlt.');
  });
});

describe('size limit', () => {
  it('accepts exactly 10 MB', async () => {
    expect(await readText(SAMPLE_SETUP_TEXT, MAX_BYTE_COUNT)).toEqual(SAMPLE_SETUP);
  });

  it('rejects a larger file without reading it', async () => {
    const file = { byteCount: MAX_BYTE_COUNT + 1, readText: jest.fn() };

    expect(await readSetupFile(file, []).catch(describeError)).toBe('The file is larger than 10 MB, the limit for a setup file.');
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('rejects a larger file whose size the picker did not know', async () => {
    expect(await readErrorMessage(SAMPLE_SETUP_TEXT.padEnd(MAX_BYTE_COUNT + 1), 0)).toMatch(/^The file is larger than 10 MB/);
  });
});
