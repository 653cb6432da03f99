import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, fillField, launchApp, openTab, pressButton, pressElement } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';
import { listRendersOutside } from '../support/render-tracking';
import { createTestDependencies, failWrites } from '../support/test-dependencies';

let fixture;

async function openProfiles() {
  fixture = await createPanelFixture();
  await launchApp(fixture.dependencies);
  await openTab('Settings');
  await pressButton(/Command profiles/);
}

async function readAwayText() {
  await launchApp(fixture.dependencies);
  await pressButton('Away Arm');
  return fixture.dependencies.smsComposer.messages[0].text;
}

it('previews the arm text of the profile chosen in Add Panel, and marks it as untested', async () => {
  await launchApp(await createTestDependencies());
  await pressButton(/^Command profile/);
  await pressElement('radio', /Visonic PowerMax/);

  expect(screen.getByText('Away Arm sends “AWAY ••••” From the manual, not tested on hardware')).toBeOnTheScreen();
});

describe('editor', () => {
  beforeEach(async () => {
    await openProfiles();
    await pressButton(/Edit commands/);
    await pressButton(/^Away Arm/);
  });

  it('previews the masked text with its SMS length', async () => {
    await fillField('Command text', 'ARM {pwd}');

    expect(screen.getAllByText('ARM ••••')).toHaveLength(2);
    expect(screen.getByText(/10 of 160 characters/)).toBeOnTheScreen();
  });

  it('warns about a text that is longer than one SMS', async () => {
    await fillField('Command text', 'A'.repeat(161));

    expect(screen.getByText(/longer than one text message/)).toBeOnTheScreen();
  });

  it('inserts a placeholder at the cursor', async () => {
    await fillField('Command text', '##ARM');
    fireEvent(screen.getByLabelText('Command text'), 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });
    await pressButton('Insert Password');

    expect(screen.getByLabelText('Command text')).toHaveDisplayValue('#{pwd}#ARM');
  });

  it('shows an error for the text of Disarm', async () => {
    await fillField('Command text', '{pwd}0');

    expect(screen.getByRole('alert', { name: /same text as Disarm/ })).toBeOnTheScreen();
  });

  it('renders only the edited field on a keystroke', async () => {
    await fillField('Command text', 'A');
    await advanceTime(1000);

    expect(await listRendersOutside(element => element.props.name === 'templates.away', () => fillField('Command text', 'AR'))).toEqual([]);
  });

  it('sends the saved template', async () => {
    await fillField('Command text', 'ARM {pwd}');
    await pressButton('Done');
    await pressButton('Save as a copy');

    expect(await readAwayText()).toBe('ARM 1234');
  });

  it('saves swapped arm and disarm texts once both differ again', async () => {
    await fillField('Command text', '{pwd}0');
    await pressButton('Done');
    await pressButton(/^Disarm/);
    await fillField('Command text', '{pwd}1');
    await pressButton('Done');
    await pressButton('Save as a copy');

    expect(await readAwayText()).toBe('12340');
  });

  it('keeps the edits when the save fails', async () => {
    failWrites(fixture.database, 'INSERT', 'profiles');
    await fillField('Command text', 'ARM {pwd}');
    await pressButton('Done');
    await pressButton('Save as a copy');

    expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
    expect(screen.getByText('ARM ••••')).toBeOnTheScreen();
  });

  it('asks before discarding an edit', async () => {
    await fillField('Command text', 'ARM {pwd}');
    await pressButton('Done');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

describe('a duplicate', () => {
  beforeEach(async () => {
    await openProfiles();
    await pressButton(/Risco LightSYS/);
    await pressButton('Duplicate');
    await pressButton(/Risco LightSYS \(copy\)/);
  });

  it('can be renamed', async () => {
    await pressButton(/Edit commands/);
    await fillField('Profile name', 'Cellar panel');
    await pressButton('Save profile');

    expect(screen.getByRole('button', { name: /^Cellar panel/ })).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await pressButton('Delete profile');
    await pressButton('Delete');

    expect(screen.queryByRole('button', { name: /\(copy\)/ })).not.toBeOnTheScreen();
  });

  it('can be used for the panel', async () => {
    await pressButton('Use for Lake house');
    await pressButton('Use this profile');

    expect(await readAwayText()).toBe('1234S');
  });

  it('cannot be deleted while in use', async () => {
    await pressButton('Use for Lake house');
    await pressButton('Use this profile');
    await pressButton(/Risco LightSYS \(copy\)/);

    expect(screen.getByRole('button', { name: 'Delete profile' })).toBeDisabled();
  });
});
