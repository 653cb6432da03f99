import { advanceTime, fillField, launchApp, openTab, pressButton } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';
import { listRendersOutside } from '../support/render-tracking';
import { createTestDependencies } from '../support/test-dependencies';

async function listRendersOutsideField(label: string) {
  // The first edit also registers the discard guard with the navigator.
  await fillField(label, '1');
  return listRendersOutside(element => element.props.label === label, () => fillField(label, '12'));
}

it('renders only the banner when the countdown ticks', async () => {
  const fixture = await createPanelFixture();
  await fixture.sendCommand('away');
  await launchApp(fixture.dependencies);
  await advanceTime(1000);

  expect(await listRendersOutside(element => element.type.name === 'PendingBanner', () => advanceTime(1000))).toEqual([]);
});

describe('a keystroke renders only its field', () => {
  it.each(['Panel name', 'Panel SIM number', 'Panel password'])('in "%s" of the panel form', async (label) => {
    await launchApp(await createTestDependencies());

    expect(await listRendersOutsideField(label)).toEqual([]);
  });

  it.each(['Address', 'Keyholder’s name', 'Keyholder’s number'])('in "%s" of the address form', async (label) => {
    await launchApp((await createPanelFixture()).dependencies);
    await openTab('Settings');
    await pressButton('Address and keyholder');

    expect(await listRendersOutsideField(label)).toEqual([]);
  });

  it('in the password sheet', async () => {
    const { dependencies } = await createPanelFixture();
    dependencies.secretStore.secrets.clear();
    await launchApp(dependencies);
    await pressButton('Away Arm');

    expect(await listRendersOutsideField('Panel password')).toEqual([]);
  });
});
