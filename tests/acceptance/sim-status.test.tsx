import { screen } from '@testing-library/react-native';
import { callPanel } from '@/lib/services/panel/call.service';
import { saveTopUpDate } from '@/lib/services/panel/sim-status.service';
import { launchApp, openTab, pressButton } from '../support/app-driver';
import { DAY_MS, HOUR_MS, shiftClock, START_TIME } from '../support/clock';
import { createPanelFixture } from '../support/panel-fixture';

const UNANSWERED_WARNING = 'Two status queries went unanswered';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
});

async function sendUnansweredQuery() {
  await fixture.sendCommand('query');
  shiftClock(HOUR_MS);
}

describe('last heard from', () => {
  it('is the time of the newest text', async () => {
    await fixture.pasteText('System armed', START_TIME - HOUR_MS);
    await launchApp(fixture.dependencies);

    expect(screen.getByText('Last heard from · 07:14')).toBeOnTheScreen();
  });

  it('ignores a call that the user started', async () => {
    await callPanel(fixture.dependencies, fixture.panelId);
    await launchApp(fixture.dependencies);

    expect(screen.getByText('Not heard from yet')).toBeOnTheScreen();
  });
});

describe('silence', () => {
  it('shows no warning after 29 days', async () => {
    await fixture.pasteText('System armed');
    shiftClock(29 * DAY_MS);
    await launchApp(fixture.dependencies);

    expect(screen.queryByText(/No text from the panel/)).not.toBeOnTheScreen();
  });

  it('leads to the checklist after 30 days', async () => {
    await fixture.pasteText('System armed');
    shiftClock(30 * DAY_MS);
    await launchApp(fixture.dependencies);
    await pressButton('No text from the panel for 30 days');

    expect(screen.getByText('Check the credit')).toBeOnTheScreen();
  });
});

describe('unanswered queries', () => {
  it('shows no warning after one', async () => {
    await sendUnansweredQuery();
    await launchApp(fixture.dependencies);

    expect(screen.queryByText(UNANSWERED_WARNING)).not.toBeOnTheScreen();
  });

  it('warns after two', async () => {
    await sendUnansweredQuery();
    await sendUnansweredQuery();
    await launchApp(fixture.dependencies);

    expect(screen.getByText(UNANSWERED_WARNING)).toBeOnTheScreen();
  });

  it('stops warning once any text arrives', async () => {
    await sendUnansweredQuery();
    await sendUnansweredQuery();
    await fixture.pasteText('W2 door closed');
    await launchApp(fixture.dependencies);

    expect(screen.queryByText(UNANSWERED_WARNING)).not.toBeOnTheScreen();
  });
});

describe('top-up date', () => {
  async function launchWithTopUpIn(dayCount: number) {
    await saveTopUpDate(fixture.dependencies, { panelId: fixture.panelId, simTopUpAt: START_TIME + dayCount * DAY_MS });
    await launchApp(fixture.dependencies);
  }

  it('shows no warning 15 days ahead', async () => {
    await launchWithTopUpIn(15);

    expect(screen.queryByText('Top up the panel’s SIM')).not.toBeOnTheScreen();
  });

  it.each([[14, 'Due in 14 days'], [0, 'Due today'], [-1, '1 day overdue']])('warns %i days ahead with "%s"', async (dayCount, expectedText) => {
    await launchWithTopUpIn(dayCount);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is set from Settings', async () => {
    await launchApp(fixture.dependencies);
    await openTab('Settings');
    await pressButton('SIM status');
    await pressButton('Top-up reminder');
    await pressButton('Save');

    expect(screen.getByText('4 Apr 2027')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await launchWithTopUpIn(3);
    await pressButton('Top up the panel’s SIM');
    await pressButton('Top-up reminder');
    await pressButton('Remove reminder');

    expect(screen.getByText('No date set')).toBeOnTheScreen();
  });
});
