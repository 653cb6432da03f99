import { START_TIME } from '@@/tests/support/clock';
import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { addTestPanel, dumpStoredText } from '@@/tests/support/test-dependencies';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
});

describe('validation', () => {
  it.each([
    ['empty text', ' \uFEFF\r\n', 'paste.errors.empty'],
    ['oversized text', 'a'.repeat(2001), 'paste.errors.tooLong'],
    ['the text of a command', ' 12340\n', 'paste.errors.ownCommand'],
  ])('refuses %s', async (_, text, messageKey) => {
    await expect(fixture.pasteText(text)).rejects.toMatchObject({ messageKey });
  });

  it('refuses the text of a command while the password is missing', async () => {
    fixture.dependencies.secretStore.secrets.clear();

    await expect(fixture.pasteText('12340')).rejects.toMatchObject({ messageKey: 'paste.errors.ownCommand' });
  });

  it('refuses a future time', async () => {
    await expect(fixture.pasteText('System armed', START_TIME + 1)).rejects.toMatchObject({ messageKey: 'paste.errors.futureTime' });
  });
});

describe('passwords', () => {
  it('stores no password after a command and a reply that echoes it', async () => {
    await fixture.sendCommand('away');
    await fixture.pasteText('Command 12341 accepted. System armed');
    await fixture.pasteText('Alarm, code 12\u200B34');

    expect(dumpStoredText(fixture.database)).not.toContain('1234');
  });

  it('masks the password of another panel', async () => {
    await addTestPanel(fixture.dependencies, { simNumber: '+447700900124', password: '987654' });

    const { event } = await fixture.pasteText('Code 987654');

    expect(event.rawText).toBe('Code ••••');
  });
});
