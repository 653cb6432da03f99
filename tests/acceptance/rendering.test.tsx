import { advanceTime, fillField, launchApp } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';
import { listRendersOutside } from '../support/render-tracking';
import { createTestDependencies } from '../support/test-dependencies';

it('renders only the banner when the countdown ticks', async () => {
  const fixture = await createPanelFixture();
  await fixture.sendCommand('away');
  await launchApp(fixture.dependencies);
  await advanceTime(1000);

  expect(await listRendersOutside(element => element.type.name === 'PendingBanner', () => advanceTime(1000))).toEqual([]);
});

it.each(['Panel name', 'Panel SIM number', 'Panel password'])('renders only the field "%s" on a keystroke', async (label) => {
  await launchApp(await createTestDependencies());
  // The first edit also registers the discard guard with the navigator.
  await fillField(label, '1');

  expect(await listRendersOutside(element => element.props.label === label, () => fillField(label, '12'))).toEqual([]);
});
