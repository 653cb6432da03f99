import { screen } from '@testing-library/react-native';
import { recordEvent } from '@/lib/services/event/event.service';
import { fillField, launchApp, openTab, pressButton } from '../support/app-driver';
import { START_TIME } from '../support/clock';
import { createPanelFixture } from '../support/panel-fixture';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
  await fixture.sendCommand('away');
  await fixture.pasteText('System armed');
});

async function openEvent(title: string) {
  await launchApp(fixture.dependencies);
  await openTab('Events');
  await pressButton(title);
}

async function correctTime(time: string) {
  await pressButton('Correct the time');
  await pressButton('Time, 08:14');
  await fillField('Time picker', time);
  await pressButton('Save time');
}

describe('the detail sheet of a panel’s text', () => {
  beforeEach(() => openEvent('Armed away'));

  it.each([
    ['original text', 'System armed'],
    ['source', 'Pasted'],
    ['command that it answered', 'Away Arm · 08:14'],
  ])('shows the %s', (_, expectedText) => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('corrects the time', async () => {
    await correctTime('06:31');

    expect(screen.getByRole('button', { name: 'Armed away' })).toHaveTextContent(/06:31/);
  });

  it('refuses a time in the future', async () => {
    await correctTime('23:00');

    expect(screen.getByRole('alert')).toHaveTextContent('The time can’t be in the future.');
    expect(fixture.readEvents()).toMatchObject([{ at: START_TIME }]);
  });

  it('deletes the event after a confirmation', async () => {
    await pressButton('Delete event');
    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'No events yet' })).toBeOnTheScreen();
  });

  it('makes the arm state unknown when its evidence is deleted', async () => {
    await pressButton('Delete event');
    await pressButton('Delete');
    await openTab('Control');

    expect(screen.getByText('State unknown')).toBeOnTheScreen();
  });

  it('keeps the event when the confirmation is cancelled', async () => {
    await pressButton('Delete event');
    await pressButton('Cancel');

    expect(fixture.readEvents()).toHaveLength(1);
  });
});

describe('"This text means…"', () => {
  it('opens the screen that teaches the phrase', async () => {
    await openEvent('Armed away');
    await pressButton('This text means…');

    expect(screen.getByRole('heading', { name: 'This text means…' })).toBeOnTheScreen();
  });

  it('is hidden for an event that the app recorded', async () => {
    recordEvent(fixture.database, { panelId: fixture.panelId, type: 'other', source: 'app', rawText: '', recoveredFault: 'tamper', at: START_TIME });
    await openEvent('Marked as fixed: Tamper');

    expect(screen.queryByRole('button', { name: 'This text means…' })).toBeNull();
  });
});
