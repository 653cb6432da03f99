import { MINUTE_MS, shiftClock } from '@@/tests/support/clock';
import { createSyncFixture } from '@@/tests/support/sync-fixture';
import fc from 'fast-check';

/** `pasteDelay` counts the further messages that are sent before the reply is pasted. */
const messageArbitrary = fc.record({
  outcome: fc.constantFrom('citedAcknowledgement', 'bareAcknowledgement', 'refusal', 'noReply'),
  pasteDelay: fc.nat(3),
});

function getReply(outcome, zoneCode) {
  return { citedAcknowledgement: `Zone ${zoneCode} saved`, bareAcknowledgement: 'OK', refusal: 'Invalid command' }[outcome];
}

it('never confirms a zone that the panel refused or did not answer, in any order of sending and pasting', async () => {
  await fc.assert(fc.asyncProperty(fc.array(messageArbitrary, { minLength: 2, maxLength: 4 }), async (messages) => {
    const fixture = await createSyncFixture();
    const replies = messages.map(({ outcome, pasteDelay }, index) => ({ text: getReply(outcome, `W${index + 1}`), step: index + pasteDelay }));

    for (let step = 0; step < messages.length + 3; step += 1) {
      if (step < messages.length) {
        fixture.saveZone({ code: `W${step + 1}` });
        await fixture.sendMessageAt(-1);
      }
      for (const { text } of replies.filter(reply => reply.step === step && reply.text)) {
        await fixture.pasteText(text);
      }
      const confirmedOutcomes = fixture.readStatuses().flatMap((status, index) => status === 'confirmed' ? messages[index].outcome : []);

      expect(confirmedOutcomes.filter(outcome => outcome === 'refusal' || outcome === 'noReply')).toEqual([]);
      shiftClock(2 * MINUTE_MS);
    }
  }), { seed: 1, numRuns: 50 });
});
