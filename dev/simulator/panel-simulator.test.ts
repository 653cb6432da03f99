import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { CONTROL_ACTIONS } from '@/types/command';
import { createPanelSimulator } from './panel-simulator';

it('keeps its state when the password is wrong', () => {
  const simulator = createPanelSimulator('1234');

  expect(simulator.receiveSms('99991')).toBe('Wrong password');
  expect(simulator.state.armState).toBe('disarmed');
});

it('reports its whole state to a query', () => {
  const simulator = createPanelSimulator('1234');
  simulator.pressKeypad('home');

  expect(simulator.receiveSms('12349')).toBe('System home armed\nRelay 1 on\nRelay 2 off\nRFID switch off');
});

it.each(CONTROL_ACTIONS)('sends a reply that confirms %s', async (action) => {
  const { dependencies, sendCommand, pasteText, readCommands } = await createPanelFixture();

  await sendCommand(action);
  await pasteText(createPanelSimulator('1234').receiveSms(dependencies.smsComposer.messages[0].text));

  expect(readCommands()).toMatchObject([{ state: 'confirmed' }]);
});

it('stores nothing from a setup message with an invalid line', () => {
  const simulator = createPanelSimulator('1234');

  expect(simulator.receiveSms('1234#TEL#sms#1#111#\n1234#TEL#sms#7#222#')).toBe('Invalid command');
  expect(simulator.state.setup.numbers).toEqual({});
});
