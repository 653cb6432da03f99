import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, fillField, flushUpdates, launchApp, openTab, pressButton, pressElement } from '../support/app-driver';
import { DAY_MS, HOUR_MS, MINUTE_MS, START_TIME } from '../support/clock';
import { createPanelFixture } from '../support/panel-fixture';
import { listRendersOutside } from '../support/render-tracking';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
});

async function openEvents() {
  await launchApp(fixture.dependencies);
  await openTab('Events');
}

function getQuotedTexts() {
  return screen.queryAllByText(/^“.*”$/).map(element => element.props.children.slice(1, -1));
}

async function searchHistory(text: string) {
  await pressButton('Search');
  await fillField('Search the history', text);
  await advanceTime(250);
}

describe('an empty history', () => {
  beforeEach(openEvents);

  it('says what to do next', () => {
    expect(screen.getByRole('heading', { name: 'No events yet' })).toBeOnTheScreen();
  });

  it('disables the export', () => {
    expect(screen.getByRole('button', { name: 'Export as CSV' })).toBeDisabled();
  });

  it('shows an event that was recorded on another tab', async () => {
    await openTab('Control');
    await pressButton('Call Panel');
    await openTab('Events');

    expect(screen.getByText('Started from this phone')).toBeOnTheScreen();
  });
});

describe('a history of several days', () => {
  beforeEach(async () => {
    await fixture.pasteText('Alarm W3', START_TIME - 3 * DAY_MS);
    await fixture.pasteText('System armed');
    await fixture.pasteText('W2 door open', START_TIME - DAY_MS);
    await fixture.pasteText('AC power fail', START_TIME - HOUR_MS);
    await openEvents();
  });

  it('lists the newest event first', () => {
    expect(getQuotedTexts()).toEqual(['System armed', 'AC power fail', 'W2 door open', 'Alarm W3']);
  });

  it('has one heading for each day', () => {
    expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual(['Events', 'Today', 'Yesterday', '1 Jan 2027']);
  });

  it('filters by type', async () => {
    await pressButton('Type, All types');
    await pressElement('radio', 'Alarm');

    expect(getQuotedTexts()).toEqual(['Alarm W3']);
  });

  it('filters by zone', async () => {
    await pressButton('Zone, All zones');
    await pressElement('radio', 'W2');

    expect(getQuotedTexts()).toEqual(['W2 door open']);
  });

  it('searches the texts', async () => {
    await searchHistory(' POWER ');

    expect(getQuotedTexts()).toEqual(['AC power fail']);
  });

  it('shows every event again after Clear filters', async () => {
    await searchHistory('smoke');
    await pressButton('Clear filters');

    expect(getQuotedTexts()).toHaveLength(4);
  });

  it('renders only the search field on a keystroke', async () => {
    await pressButton('Search');

    expect(await listRendersOutside(element => element.type.name === 'SearchField', () => fillField('Search the history', 'p'))).toEqual([]);
  });

  it('exports only the filtered events', async () => {
    await searchHistory('power');
    await pressButton('Export as CSV');

    const [, ...rows] = fixture.dependencies.fileTransfer.sharedFiles[0].text.split('\r\n');
    expect(rows).toEqual([expect.stringContaining('"AC power fail"')]);
  });

  it('reports a failed export and allows another try', async () => {
    fixture.dependencies.fileTransfer.shareFile = () => Promise.reject(new Error('No space left'));
    await pressButton('Export as CSV');

    expect(screen.getByText(/^The file could not be shared/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export as CSV' })).toBeEnabled();
  });
});

describe('a history of several pages', () => {
  async function scrollHistory(offset: number) {
    fireEvent.scroll(screen.getByLabelText('History'), { nativeEvent: { contentOffset: { x: 0, y: offset } } });
    await flushUpdates();
  }

  it('loads the next page at the end of the list', async () => {
    for (let reportNumber = 1; reportNumber <= 30; reportNumber += 1) {
      await fixture.pasteText(`Report ${reportNumber}`);
    }
    await openEvents();
    await scrollHistory(700);
    await scrollHistory(1000);

    expect(screen.getByText('“Report 1”')).toBeOnTheScreen();
  });
});

describe('commands', () => {
  beforeEach(async () => {
    await fixture.sendCommand('away');
    await openEvents();
    await pressElement('checkbox', 'Commands');
  });

  it('lists a command with its outcome', () => {
    expect(screen.getByRole('button', { name: 'Away Arm' })).toHaveTextContent(/Waiting for the reply/);
  });

  it('updates the outcome when no reply arrives', async () => {
    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Away Arm' })).toHaveTextContent(/Unconfirmed/);
  });

  it('shows the command text with the password masked', async () => {
    await pressButton('Away Arm');

    expect(screen.getByText('••••1')).toBeOnTheScreen();
  });
});
