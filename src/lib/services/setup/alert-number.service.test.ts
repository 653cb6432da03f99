import { createSyncFixture } from '@@/tests/support/sync-fixture';
import { deleteAlertNumber, updateAlertNumber } from './alert-number.service';
import { listAlertNumbers } from './setup-query.service';

let fixture;

beforeEach(async () => {
  fixture = await createSyncFixture();
});

const readNumbers = () => listAlertNumbers(fixture.database, fixture.panelId);

it('rejects the same number in another format', () => {
  fixture.addNumber('+447700900001');

  expect(() => fixture.addNumber('0044 (0)7700 900-001')).toThrow('Number of kind sms is already at position 1');
});

it('adds the number to neither list if one has it already', () => {
  fixture.addNumber('111', ['call']);

  expect(() => fixture.addNumber('111', ['sms', 'call'])).toThrow('Number of kind call is already at position 1');
  expect(readNumbers()).toMatchObject([{ kind: 'call' }]);
});

it('rejects an edit that duplicates another entry', () => {
  fixture.addNumber('111');
  fixture.addNumber('222');

  expect(() => updateAlertNumber(fixture.dependencies, { ...readNumbers()[1], number: '111' })).toThrow('already at position 1');
});

it.each(['sms', 'call', 'speed'])('rejects a number for the full list %s', (kind) => {
  fixture.fillNumberLists();

  expect(() => fixture.addNumber('999', [kind])).toThrow(`All positions of kind ${kind} are in use`);
});

it('overwrites an uncleared slot when the list has no other', async () => {
  fixture.addNumber('111', ['speed']);
  await fixture.syncChanges();
  deleteAlertNumber(fixture.dependencies, readNumbers()[0]);
  fixture.addNumber('222', ['speed']);
  await fixture.syncChanges();

  expect(fixture.simulator.state.setup.numbers).toEqual({ speed1: '222' });
});
