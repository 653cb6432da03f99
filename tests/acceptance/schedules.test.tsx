import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressElement, setSwitch } from '../support/app-driver';
import { createPlatformSyncFixture, launchSetupScreen } from '../support/sync-driver';

let fixture;

beforeEach(async () => {
  fixture = await createPlatformSyncFixture();
});

async function launchNewSchedule() {
  await launchSetupScreen(fixture, 'Schedules');
  await pressButton('Add schedule');
}

async function pickTime(label: string, time: string) {
  await pressButton(new RegExp(`^${label}`));
  await fillField(`${label} picker`, time);
}

describe('check 7: three schedules on Monday', () => {
  beforeEach(async () => {
    await fixture.saveSchedule({ days: 1, armTime: '01:00', disarmTime: '05:00' });
    await fixture.saveSchedule({ days: 1, armTime: '09:00', disarmTime: '12:00' });
    await fixture.saveSchedule({ days: 1, armTime: '20:00', disarmTime: '23:00' });
    await launchNewSchedule();
  });

  it('rejects an overlapping schedule and names the conflict', async () => {
    await pickTime('Arm time', '11:00');
    await pressButton('Save schedule');

    expect(screen.getByRole('alert', { name: 'This overlaps another schedule: Away · Mon, 09:00 to 12:00.' })).toBeOnTheScreen();
    expect(fixture.readStatuses()).toHaveLength(3);
  });

  it('accepts the schedule once the overlap is corrected', async () => {
    await pressButton('Save schedule');
    await pickTime('Arm time', '12:00');
    await pressButton('Save schedule');

    expect(screen.getByText('Lake house · 4 of 4')).toBeOnTheScreen();
  });

  it('blocks a fifth schedule', async () => {
    await pressElement('radio', 'Weekend');
    await pressButton('Save schedule');
    await pressButton('Add schedule');

    expect(screen.getByText('The panel holds at most 4 schedules.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save schedule' })).toBeNull();
  });
});

it('draws an overnight period on both days', async () => {
  await launchNewSchedule();
  await pressElement('radio', 'Home');
  await pressElement('radio', 'Weekend');
  await pressElement('checkbox', 'Saturday');
  await pickTime('Arm time', '22:30');
  await pickTime('Disarm time', '06:00');
  await pressButton('Save schedule');

  expect(screen.getByLabelText('Sunday: Home 22:30 to 24:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday: Home 00:00 to 06:00')).toBeOnTheScreen();
});

it('requires a day', async () => {
  await launchNewSchedule();
  await pressElement('radio', 'Weekend');
  await pressElement('checkbox', 'Saturday');
  await pressElement('checkbox', 'Sunday');
  await pressButton('Save schedule');

  expect(screen.getByRole('alert', { name: 'Choose at least one day.' })).toBeOnTheScreen();
});

it('requires different times', async () => {
  await launchNewSchedule();
  await pickTime('Disarm time', '08:30');
  await pressButton('Save schedule');

  expect(screen.getByRole('alert', { name: 'The disarm time must differ from the arm time.' })).toBeOnTheScreen();
});

it('asks before closing with unsaved edits', async () => {
  await launchNewSchedule();
  await pressElement('radio', 'Every day');
  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

describe('a schedule on the panel', () => {
  beforeEach(async () => {
    await fixture.saveSchedule();
    await fixture.syncChanges();
    await launchSetupScreen(fixture, 'Schedules');
    await pressButton('Away · Weekdays');
  });

  it('causes a warning when it is turned off', async () => {
    await setSwitch('Schedule on', false);
    await pressButton('Save schedule');

    expect(screen.getByText('Timer 1 may still be on the panel')).toBeOnTheScreen();
  });

  it('is cleared by Sync after its deletion', async () => {
    await pressButton('Delete schedule');
    await pressButton('Delete');
    await pressButton('Sync · 1 text message');

    expect(fixture.readSentTexts().at(-1)).toBe('1234#TIMER#1#0#31#08:30#17:30#away#');
  });

  it('causes no warning once it is cleared at the keypad', async () => {
    await pressButton('Delete schedule');
    await pressButton('Delete');
    await pressButton('I cleared it at the keypad');
    await pressButton('Yes, it’s cleared');

    expect(screen.queryByText('Timer 1 may still be on the panel')).toBeNull();
  });
});
