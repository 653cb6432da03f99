import process from 'node:process';
import fc from 'fast-check';
import { START_TIME } from '../support/clock';
import { createPanelFixture } from '../support/panel-fixture';
import { dumpStoredText } from '../support/test-dependencies';
import { createModel } from './model';
import { sequenceArbitrary } from './steps';
import { createSystem } from './system';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 300);
const TIMEOUT_PER_SEQUENCE_MS = 1000;

/** Runs `steps`, checks the invariants, and returns the number of confirmed commands. */
async function runSequence(steps) {
  jest.setSystemTime(START_TIME);
  const fixture = await createPanelFixture();
  const model = createModel();
  const system = createSystem(fixture, model);
  let confirmedIndexes = [];

  for (const step of steps) {
    const deliveredReport = await system[step.kind](step);
    const previousIndexes = confirmedIndexes;
    confirmedIndexes = fixture.readCommands().flatMap((command, index) => command.state === 'confirmed' ? [index] : []);
    const newIndexes = confirmedIndexes.filter(index => !previousIndexes.includes(index));

    expect(fixture.readPanel().armState).toBe(model.getExpectedArmState());
    expect(newIndexes.length).toBeLessThanOrEqual(deliveredReport ? 1 : 0);
    expect(newIndexes.filter(index => !model.canConfirm(index, deliveredReport))).toEqual([]);
  }
  expect(dumpStoredText(fixture.database)).not.toContain('1234');
  fixture.dependencies.connection.close();
  return confirmedIndexes.length;
}

it('keeps the arm state, confirmations and stored text consistent with the model', async () => {
  let confirmationCount = 0;

  await fc.assert(fc.asyncProperty(sequenceArbitrary, async (steps) => {
    confirmationCount += await runSequence(steps);
  }), { seed: 20270108, numRuns: SEQUENCE_COUNT });

  // The invariants would also hold for an app that confirms nothing.
  expect(confirmationCount).toBeGreaterThan(SEQUENCE_COUNT / 2);
}, SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS);
