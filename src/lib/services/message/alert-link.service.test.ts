import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { addTestPanel, dumpDatabase, dumpStoredText } from '@@/tests/support/test-dependencies';
import { panels } from '@/lib/database/schema';
import { copyAlertLink, deleteLinkToken, findLinkToken, generateLinkToken, ingestAlertLink } from './alert-link.service';

let fixture;
let dependencies;
let token;

beforeEach(async () => {
  fixture = await createPanelFixture();
  dependencies = fixture.dependencies;
  await generateLinkToken(dependencies, fixture.panelId);
  token = await findLinkToken(dependencies, fixture.panelId);
});

function ingestArmedText(linkToken: string | null) {
  return ingestAlertLink(dependencies, { token: linkToken, text: 'System armed', at: Date.now() });
}

describe('generateLinkToken', () => {
  it('makes the token from 16 random bytes', async () => {
    dependencies.cryptography.getRandomBytes = byteCount => new Uint8Array(byteCount).fill(0xAB);
    await generateLinkToken(dependencies, fixture.panelId);

    expect(await findLinkToken(dependencies, fixture.panelId)).toBe('nlk_abababababababababababababababab');
  });

  it('invalidates the previous token', async () => {
    await generateLinkToken(dependencies, fixture.panelId);

    expect(await ingestArmedText(token)).toBeNull();
  });
});

describe('ingestAlertLink', () => {
  it('records the text for the panel that has the token, not the active one', async () => {
    await addTestPanel(dependencies, { name: 'Shop', simNumber: '+447700900999' });
    await ingestArmedText(token);

    expect(fixture.readEvents()).toMatchObject([{ panelId: fixture.panelId, source: 'link', type: 'arm' }]);
  });

  it('changes nothing for a partial token', async () => {
    const expectedTables = dumpDatabase(fixture.database);
    await ingestArmedText(token.slice(0, -1));

    expect(dumpDatabase(fixture.database)).toEqual(expectedTables);
  });

  it('does not match a missing token to a panel whose link is off', async () => {
    await deleteLinkToken(dependencies, fixture.panelId);

    expect(await ingestArmedText(null)).toBeNull();
  });

  it('leaves the clipboard alone', async () => {
    await dependencies.clipboard.writeText('Shopping list');
    await ingestArmedText(token);

    expect(await dependencies.clipboard.readText()).toBe('Shopping list');
  });
});

describe('in control-only mode', () => {
  beforeEach(() => {
    fixture.database.update(panels).set({ controlOnly: true }).run();
  });

  it.each([generateLinkToken, deleteLinkToken, copyAlertLink])('%p is refused', async (serviceFunction) => {
    await expect(serviceFunction(dependencies, fixture.panelId)).rejects.toMatchObject({ messageKey: 'common.errors.controlOnly' });
  });

  it('a link that is on keeps working', async () => {
    await ingestArmedText(token);

    expect(fixture.readPanel().armState).toBe('away');
  });
});

describe('a token in a text', () => {
  it('is masked when the copied link is pasted', async () => {
    await copyAlertLink(dependencies, fixture.panelId);
    await fixture.pasteText(await dependencies.clipboard.readText());

    expect(fixture.readEvents()).toMatchObject([{ rawText: 'nightlatch://alert?token=••••&text=' }]);
  });

  it('is masked whole when it contains the digits of the password', async () => {
    await fixture.pasteText('Alarm nlk_abcdef1234fedcba');

    expect(dumpStoredText(fixture.database)).not.toMatch(/abcdef|fedcba/);
  });
});
